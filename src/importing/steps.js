import { RuleError } from '../domain/errors';

// About one frame. A timer between all steps would cost more than the steps.
const MAX_BUSY_MS = 12;

export const CANCELLED_CODE = 'importing:errors.cancelled';

export const throwIfCancelled = signal => {
  if (signal?.aborted) {
    throw new RuleError(CANCELLED_CODE);
  }
};

/**
 * @typedef {object} StepOptions
 * @property {AbortSignal} [signal] Once aborted, the next step throws `CANCELLED_CODE`.
 * @property {(fraction: number) => void} [onProgress]
 */

/**
 * Returns `finishStep(fraction)`, which long work awaits after each short step. It reports the
 * progress, lets the screen draw and respond, and throws if the work was cancelled.
 *
 * @param {StepOptions} [options]
 */
export const createStepScheduler = ({ signal, onProgress } = {}) => {
  let resumedAt = Date.now();
  return async fraction => {
    if (Date.now() - resumedAt >= MAX_BUSY_MS) {
      onProgress?.(fraction);
      await new Promise(resolve => setTimeout(resolve, 0));
      resumedAt = Date.now();
    }
    throwIfCancelled(signal);
  };
};

const STEP_LENGTH = 100;

/** Calls `runStep` for each slice of `items`, and moves the progress from `start` to `end`. */
export const runInSteps = async (items, { finishStep, start = 0, end = 1 }, runStep) => {
  for (let index = 0; index < items.length; index += STEP_LENGTH) {
    await runStep(items.slice(index, index + STEP_LENGTH));
    await finishStep(start + ((end - start) * index) / items.length);
  }
};
