import { trigger } from 'react-native-haptic-feedback';

const OPTIONS = { enableVibrateFallback: true };

export const haptics = {
  signalSuccess: () => trigger('notificationSuccess', OPTIONS),
  signalError: () => trigger('notificationError', OPTIONS),
};
