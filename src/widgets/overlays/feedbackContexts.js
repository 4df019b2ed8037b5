import { createContext, useContext } from 'react';

/** Stable functions: `{confirm, showToast, showError, registerOutlet}`. */
export const FeedbackActionsContext = createContext({ registerOutlet: () => undefined });

/** What the outlets draw. */
export const FeedbackStateContext = createContext({ toast: null, confirmation: null, outlets: [] });

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves to
 * the user's answer.
 */
export const useConfirm = () => useContext(FeedbackActionsContext).confirm;

/** Returns `showToast(message, {onUndo, actionLabel, onAction, tone})` and `showError(error)`. */
export const useToast = () => {
  const { showToast, showError } = useContext(FeedbackActionsContext);
  return { showToast, showError };
};
