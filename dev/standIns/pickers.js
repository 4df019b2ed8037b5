import { createFileUri, decodeBase64 } from './files';

const toPickedFile = file => ({
  uri: createFileUri(file),
  name: file.name,
  mimeType: file.mimeType,
  sizeBytes: decodeBase64(file.base64).length,
});

/**
 * Creates the document and image pickers. Each consumes `nextPickedFile` if it is set, and otherwise
 * calls `promptForFile(accept)`, which resolves to `{name, mimeType, base64}` or null.
 */
export const createPickers = (controls, promptForFile) => {
  const pickFile = async accept => {
    const { nextPickedFile } = controls.getState();
    controls.update({ nextPickedFile: null });
    const file = nextPickedFile ?? (await promptForFile(accept));
    return file && toPickedFile(file);
  };

  return {
    documentPicker: { pickDocument: () => pickFile('') },
    imagePicker: { pickImage: () => pickFile('image/*') },
  };
};
