import { createContext, useRef, useState } from 'react';
import { useRequiredContext } from '../react/useRequiredContext';

export interface ConfirmRequest {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

export interface Feedback {
  showToast: (text: string) => void;
  showError: (error: unknown) => void;
  /** Do not call it while a `Sheet` is open: iOS presents one modal at a time. */
  confirmAction: (request: ConfirmRequest) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

/** Opens the Plan screen. It is null when the user may not change the plan. */
export const OpenPlansContext = createContext<(() => void) | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}

export function useConfirm(): Feedback['confirmAction'] {
  return useFeedback().confirmAction;
}

/** Wraps a handler that may be async: it runs once at a time, and its failure is shown to the user. */
export function useAction(handler: () => unknown) {
  const { showError } = useFeedback();
  const [isPending, setIsPending] = useState(false);
  // State alone would let two taps in one frame both through.
  const isRunning = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = handler();
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }
  return { isPending, runAction: () => void runAction() };
}
