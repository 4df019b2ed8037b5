/** Converts an absolute path to a percent-encoded `file:` URI. */
export const createFileUri = path => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
