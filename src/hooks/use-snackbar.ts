import { createContext, use } from 'react';

export interface SnackbarOptions {
  /** Defaults to `success`. */
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
}

interface SnackbarControls {
  showSnackbar(message: string, options?: SnackbarOptions): void;
}

export const SnackbarContext = createContext<SnackbarControls | null>(null);

export function useSnackbar(): SnackbarControls {
  const controls = use(SnackbarContext);
  if (!controls) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return controls;
}
