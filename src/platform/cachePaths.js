import { Dirs } from 'react-native-file-access';

// Path separators, characters that receiving file systems reject, and URI delimiters.
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

/** Returns a path in the cache directory, the only private one that Android's share sheet reads. */
export const getCachePath = fileName =>
  `${Dirs.CacheDir}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
