import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

import { getCachePath } from './cachePaths';

const readFontBase64 = async fileName => {
  if (Platform.OS === 'ios') {
    return FileSystem.readFile(`${Dirs.MainBundleDir}/fonts/${fileName}`, 'base64');
  }
  // Android assets are entries of the APK and have no path until copied out.
  const path = getCachePath(fileName);
  await FileSystem.cpAsset(`fonts/${fileName}`, path);
  return FileSystem.readFile(path, 'base64');
};

/** Serves fonts as data URLs, since a web view blocks `file:` fonts in HTML given as a string. */
export const createFonts = () => {
  const urlPromises = new Map();

  const loadFontUrl = async fileName => {
    try {
      return `data:font/ttf;base64,${await readFontBase64(fileName)}`;
    } catch (error) {
      urlPromises.delete(fileName);
      throw error;
    }
  };

  return {
    getFontUrl(fileName) {
      if (!urlPromises.has(fileName)) {
        urlPromises.set(fileName, loadFontUrl(fileName));
      }
      return urlPromises.get(fileName);
    },
  };
};
