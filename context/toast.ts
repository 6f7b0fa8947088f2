import { noop } from 'es-toolkit';
import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  tone?: 'good' | 'bad' | 'info';
  /** Such as Undo. A toast with an action stays longer. */
  action?: { label: string; onPress(): void };
}

export const ToastContext = createContext<(toast: Toast | null) => void>(noop);

/** Shows a passing message above every screen. A new one replaces the last, and null dismisses it. */
export const useToast = () => useContext(ToastContext);
