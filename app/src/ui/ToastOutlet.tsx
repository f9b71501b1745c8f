import { createContext, useEffect, useId, type ReactNode } from 'react';
import { useRequiredContext } from '../react/useRequiredContext';

interface ToastOutlets {
  toastView: ReactNode;
  topOutletId: string | undefined;
  /** Returns the function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

export const ToastOutletsContext = createContext<ToastOutlets | null>(null);

/** Goes last in every `Modal`, which would otherwise cover toasts and errors. The newest outlet shows them. */
export function ToastOutlet() {
  const outletId = useId();
  const { toastView, topOutletId, registerOutlet } = useRequiredContext(
    ToastOutletsContext,
    'ToastOutletsContext',
  );
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return outletId === topOutletId ? toastView : null;
}
