import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { ELEVATED_COLOR_TOKENS } from '@/constants/colors';
import { ElevatedColorsContext, useResolvedColorScheme } from '@/hooks/use-color-tokens';

import { ScreenModal } from './screen-modal';
import { SheetPanel } from './sheet-panel';
import { useSheetPhase } from './use-sheet-phase';

export interface BottomSheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called on a backdrop tap, a downward drag and Android's back button. */
  onClose(): void;
  /** Called once the sheet is gone. Open another sheet, a picker or a screen from here. */
  onDismissed?(): void;
  title?: string;
  message?: string;
}

export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { visible, onClose, onDismissed } = props;
  const scheme = useResolvedColorScheme();
  const phase = useSheetPhase(visible, onDismissed);

  // The caller usually clears its selection on close; the exit animation keeps the last content.
  const [lastVisibleProps, setLastVisibleProps] = useState(props);
  if (visible && lastVisibleProps !== props) setLastVisibleProps(props);
  const { title, message, children } = lastVisibleProps;

  if (phase === 'removing' || phase === 'closed') return null;
  return (
    <ScreenModal transparent onRequestClose={onClose}>
      <ElevatedColorsContext value={ELEVATED_COLOR_TOKENS[scheme]}>
        <SheetPanel isOpen={visible} onClose={onClose} title={title} message={message}>
          {children}
        </SheetPanel>
      </ElevatedColorsContext>
    </ScreenModal>
  );
}
