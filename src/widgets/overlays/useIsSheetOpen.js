import { useContext } from 'react';

import { FeedbackStateContext } from './feedbackContexts';
import { FeedbackLayer } from './FeedbackOutlet';

/** True while any sheet is mounted. */
export const useIsSheetOpen = () =>
  useContext(FeedbackStateContext).outlets.some(({ layer }) => layer === FeedbackLayer.SHEET);
