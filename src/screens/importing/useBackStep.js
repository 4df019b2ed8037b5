import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `goBack` is set, the back arrow, button and gesture call it and the screen stays open. */
export const useBackStep = goBack => {
  const navigation = useNavigation();
  usePreventRemove(Boolean(goBack), ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? goBack() : navigation.dispatch(action)
  );
};
