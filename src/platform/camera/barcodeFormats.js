/** Symbologies on medicine packs. The scanner hooks require a stable array identity. */
export const BARCODE_FORMATS = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'data-matrix',
  'qr-code',
];
