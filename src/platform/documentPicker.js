import { errorCodes, pick } from '@react-native-documents/picker';

export const documentPicker = {
  async pickDocument() {
    try {
      // No type filter: apps label a CSV with many MIME types, and a filter would hide valid files.
      const [file] = await pick({ mode: 'import' });
      return {
        uri: file.uri,
        name: file.name ?? '',
        mimeType: file.type ?? 'application/octet-stream',
        sizeBytes: file.size ?? 0,
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
