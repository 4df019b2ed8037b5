import { useState } from 'react';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { RecoveryCodeSheet } from '../RecoveryCodeSheet';

/**
 * Returns `acceptCredentials`, which takes a sign-up or reset response and starts its session, and
 * `recoveryCodeSheet`, the element that first shows the response's recovery code.
 */
export const useNewCredentials = () => {
  const { startSession } = useSessionActions();
  const [pending, setPending] = useState(null);
  const [startPendingSession] = useAsyncAction(() => startSession(pending.session));

  return {
    acceptCredentials: ({ recoveryCode, ...session }) =>
      recoveryCode ? setPending({ recoveryCode, session }) : startSession(session),
    recoveryCodeSheet: pending && (
      <RecoveryCodeSheet code={pending.recoveryCode} onDone={startPendingSession} />
    ),
  };
};
