import { useEffect, useEffectEvent, useState } from 'react';

export const SHEET_ANIMATION_MS = 220;
/** iOS cannot present a modal or a picker until the previous modal's controller is removed. */
const MODAL_REMOVAL_MS = 80;

type SheetPhase = 'open' | 'exiting' | 'removing' | 'closed';

/** Steps a sheet from `open` to `closed` once `visible` is false, then calls `onDismissed`. */
export function useSheetPhase(visible: boolean, onDismissed?: () => void): SheetPhase {
  const [phase, setPhase] = useState<SheetPhase>(visible ? 'open' : 'closed');
  if (visible && phase !== 'open') setPhase('open');
  if (!visible && phase === 'open') setPhase('exiting');

  const finishDismissal = useEffectEvent(() => {
    setPhase('closed');
    onDismissed?.();
  });

  useEffect(() => {
    if (phase === 'open' || phase === 'closed') return;
    const timeoutId =
      phase === 'exiting'
        ? setTimeout(() => setPhase('removing'), SHEET_ANIMATION_MS)
        : setTimeout(() => finishDismissal(), MODAL_REMOVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  return phase;
}
