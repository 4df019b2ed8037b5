import { useCallback, useEffect, useState } from 'react';

import { loadFontStyles } from '../printing/html/fonts';
import { useServices } from '../services';

/** Loads the style sheet of the invoice font `font`. The result has the shape of a live query. */
export const useFontStyles = font => {
  const { fonts } = useServices();
  const [state, setState] = useState({ data: undefined, error: null, isLoading: true });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const applyResult = result =>
      isCurrent && setState({ error: null, isLoading: false, ...result });
    loadFontStyles(font, fonts.getFontUrl).then(
      data => applyResult({ data }),
      error => applyResult({ error })
    );
    return () => {
      isCurrent = false;
    };
  }, [font, fonts, attemptCount]);

  const reload = useCallback(() => setAttemptCount(count => count + 1), []);
  return { ...state, reload };
};
