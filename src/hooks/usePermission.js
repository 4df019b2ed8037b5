import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';

/**
 * Tracks the permission `name`. `status` is null until it is known, and is read again when the app
 * returns from system settings. `request` resolves to the new status.
 */
export const usePermission = (name, { isRequestedOnMount = false } = {}) => {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  const request = useCallback(async () => {
    const requestedStatus = await permissions.requestPermission(name);
    setStatus(requestedStatus);
    return requestedStatus;
  }, [permissions, name]);

  useEffect(() => {
    const checkStatus = async () => {
      const checkedStatus = await permissions.checkPermission(name);
      // Android reports `blocked` only for a request; a check reports it as `denied`.
      setStatus(current =>
        current === 'blocked' && checkedStatus === 'denied' ? current : checkedStatus
      );
    };
    if (isRequestedOnMount) {
      request();
    } else {
      checkStatus();
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkStatus();
      }
    });
    return () => subscription.remove();
  }, [permissions, name, isRequestedOnMount, request]);

  return { status, request, openSettings: () => permissions.openSettings() };
};
