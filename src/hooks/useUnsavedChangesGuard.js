import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useConfirmDiscard } from '../widgets/overlays/useConfirmDiscard';

/**
 * Asks before the screen closes while `isDirty`. Returns `allowLeave`, to call between a save and
 * the navigation that follows it.
 */
export const useUnsavedChangesGuard = isDirty => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  // A screen that stays open after a save is guarded again from its next edit.
  useEffect(() => {
    if (isDirty) {
      isLeaveAllowedRef.current = false;
    }
  }, [isDirty]);

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
};
