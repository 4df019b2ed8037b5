import { useContext, useEffect, useId } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { FeedbackActionsContext, FeedbackStateContext } from './feedbackContexts';
import { Toast } from './Toast';

/** A higher layer covers a lower one. */
export const FeedbackLayer = { ROOT: 0, SCREEN: 1, SHEET: 2 };

/** Returns the last registered outlet of the highest layer. */
const findTopOutlet = outlets =>
  outlets.reduce((top, outlet) => (top && top.layer > outlet.layer ? top : outlet), null);

/**
 * A position where the toast and the confirmation can appear. A sheet is a native window above the
 * root view, so it has its own outlet. A screen's outlet keeps the toast clear of its footer and
 * the keyboard, and draws no confirmation because it does not cover the window.
 */
export const FeedbackOutlet = ({ layer, toastOffset }) => {
  const id = useId();
  const { registerOutlet } = useContext(FeedbackActionsContext);
  const { toast, confirmation, outlets } = useContext(FeedbackStateContext);
  useEffect(() => registerOutlet({ id, layer }), [registerOutlet, id, layer]);

  const windowOutlets = outlets.filter(outlet => outlet.layer !== FeedbackLayer.SCREEN);
  return (
    <>
      {toast && findTopOutlet(outlets)?.id === id && <Toast {...toast} style={toastOffset} />}
      {confirmation && findTopOutlet(windowOutlets)?.id === id && (
        <ConfirmDialog {...confirmation} />
      )}
    </>
  );
};
