import { useEffect, useRef, useState } from 'react';

import { CANCELLED_CODE } from '../../importing/steps';
import { useToast } from '../../widgets';

// Decoding blocks the JavaScript thread, so the progress view must be drawn before it starts.
const FIRST_DRAW_DELAY_MS = 50;

/**
 * Runs one long step of an import at a time. `runTask(phase, work)` calls `work` with
 * `{signal, onProgress}`. `task` is `{phase, fraction}` meanwhile, and `error` is the last failure.
 * Leaving the screen cancels the work.
 */
export const useImportTask = () => {
  const { showError } = useToast();
  const [task, setTask] = useState(null);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask = async (phase, work) => {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setError(null);
    setTask({ phase, fraction: null });
    // Whole percentages, so that most steps leave the state as it is.
    const onProgress = fraction =>
      setTask(current => {
        const roundedFraction = Math.floor(fraction * 100) / 100;
        return current.fraction === roundedFraction
          ? current
          : { phase, fraction: roundedFraction };
      });
    try {
      await new Promise(resolve => setTimeout(resolve, FIRST_DRAW_DELAY_MS));
      await work({ signal: controller.signal, onProgress });
    } catch (taskError) {
      (taskError.code === CANCELLED_CODE ? showError : setError)(taskError);
    } finally {
      controllerRef.current = null;
      setTask(null);
    }
  };

  return {
    task,
    error,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
    clearError: () => setError(null),
  };
};
