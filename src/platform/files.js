import { FileSystem } from 'react-native-file-access';

import { getCachePath } from './cachePaths';
import { createFileUri } from './fileUri';

const writeTemporaryFile = async (name, base64) => {
  const path = getCachePath(name);
  await FileSystem.writeFile(path, base64, 'base64');
  return createFileUri(path);
};

export const files = {
  readBase64: uri => FileSystem.readFile(uri, 'base64'),
  writeTemporaryFile,
  // React Native's FormData reads file parts from a URI and does not accept a Blob.
  createFormDataPart: async ({ name, mimeType, base64 }) => ({
    uri: await writeTemporaryFile(name, base64),
    name,
    type: mimeType,
  }),
};
