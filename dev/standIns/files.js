// A stand-in file is a data URI that carries its own name, so `Image` can display it as it is.

const FILE_URI_PATTERN = /^data:([^;,]*)(?:;name=([^;,]*))?;base64,/;

export const decodeBase64 = base64 => Uint8Array.from(atob(base64), char => char.charCodeAt(0));

export const encodeBase64 = bytes =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

export const createFileUri = ({ name, mimeType, base64 }) =>
  `data:${mimeType};name=${encodeURIComponent(name)};base64,${base64}`;

export const parseFileUri = uri => {
  const match = FILE_URI_PATTERN.exec(uri);
  if (!match) {
    throw new Error(`uri must be a base64 data URI, but starts with "${uri.slice(0, 40)}"`);
  }
  const [header, mimeType, encodedName = ''] = match;
  return { name: decodeURIComponent(encodedName), mimeType, base64: uri.slice(header.length) };
};

export const files = {
  readBase64: async uri => parseFileUri(uri).base64,
  writeTemporaryFile: async (name, base64) =>
    createFileUri({ name, mimeType: 'application/octet-stream', base64 }),
  createFormDataPart: async ({ name, mimeType, base64 }) =>
    new File([decodeBase64(base64)], name, { type: mimeType }),
};
