import { ErrorState, LoadingState } from '../../widgets';

import { ShellPage } from './ShellPage';

/** Shown while a store's file opens, and if it cannot be opened. */
export const StartupView = ({ error, onRetry }) => (
  <ShellPage>{error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />}</ShellPage>
);
