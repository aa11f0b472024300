import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

interface ExitGuard {
  isExiting: boolean;
  /** Lifts the guard, then calls `navigate` once the screen has focus. */
  exitScreen(navigate: () => void): void;
}

/** While `isGuarded`, Android's back button calls `onBlockedExit` instead of leaving. */
export function useExitGuard(isGuarded: boolean, onBlockedExit: () => void): ExitGuard {
  const isFocused = useIsFocused();
  const [isExiting, setIsExiting] = useState(false);
  const pendingNavigation = useRef<(() => void) | null>(null);
  usePreventRemove(isGuarded && !isExiting, onBlockedExit);

  // A tapped notification can cover this screen, and navigating then would close that screen.
  useEffect(() => {
    if (!isExiting || !isFocused) return;
    pendingNavigation.current?.();
    pendingNavigation.current = null;
  }, [isExiting, isFocused]);

  function exitScreen(navigate: () => void): void {
    pendingNavigation.current = navigate;
    setIsExiting(true);
  }

  return { isExiting, exitScreen };
}
