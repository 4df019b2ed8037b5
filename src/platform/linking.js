import { Linking } from 'react-native';

export const linking = {
  /** A scheme must be listed in AndroidManifest.xml's `queries` and in Info.plist to resolve. */
  async openUrl(url) {
    if (!(await Linking.canOpenURL(url))) {
      return false;
    }
    await Linking.openURL(url);
    return true;
  },
};
