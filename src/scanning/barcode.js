import { parseBarcode as parseElementString } from 'gs1-barcode-parser-mod';

import { parseExpiry } from '../parsing/dates';

const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
const GROUP_SEPARATOR = '\u001d';
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\d/;
const URL_PATTERN = /^https?:\/\/[^/?#]*([^?#]*)\??([^#]*)/i;
const ELEMENT_STRING_PATTERN = /^(?:\(\d\d\)|01\d{14}|1[17]\d{6}(?:01|1[017]|21))/;
const MAX_GS1_BATCH_LENGTH = 20;
const UNREAD_BARCODE = { gtin: null, batchNo: null, expiry: null };

const LABELLED_GTIN_PATTERN =
  /\b(?:GTIN|EAN|UPIC?|(?:PRODUCT|IDENTIFICATION) CODE)\W{0,4}(\d{8,14})\b/i;
const LABELLED_BATCH_PATTERN =
  /\b(?:(?:BATCH|LOT)(?:\.?\s*(?:NUMBER|NO))?|B\.?\s*NO)\b[\s.:="-]*([A-Z0-9][A-Z0-9/-]*(?: \d[A-Z0-9/-]*| [A-Z](?![\w.:]))?)/i;
const LABELLED_EXPIRY_PATTERN =
  /\bEXP(?:IRY)?\b\.?(?:\s*(?:DATE|DT))?[\s.:="-]*((?:\d{1,4}[\s/.-]+)?(?:[A-Z]{3,9}|\d{1,4})[\s/.-]*\d{2,4})/i;

const hasValidCheckDigit = gtin =>
  [...gtin].reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0) % 10 === 0;

const parseGtin = (text = '') => {
  const gtin = text.padStart(GTIN_LENGTH, '0');
  return GTIN_PATTERN.test(text) && hasValidCheckDigit(gtin) ? gtin : null;
};

/** `values` maps GS1 application identifiers to their text. An expiry is YYMMDD. */
const readApplicationIdentifiers = values => ({
  gtin: parseGtin(values['01']),
  batchNo: values['10'] && values['10'].length <= MAX_GS1_BATCH_LENGTH ? values['10'] : null,
  expiry: /^\d{6}$/.test(values['17'])
    ? parseExpiry(`${values['17'].slice(2, 4)}/${values['17'].slice(0, 2)}`)
    : null,
});

const readElementString = text => {
  try {
    const { parsedCodeItems } = parseElementString(text.replace(/ *(\(\d{2,4}\)) */g, '$1'));
    return readApplicationIdentifiers(
      Object.fromEntries(parsedCodeItems.map(item => [item.ai, item.raw]))
    );
  } catch {
    // The library throws on any malformed element; a leading GTIN still identifies the medicine.
    return { ...UNREAD_BARCODE, gtin: parseGtin(/^\(?01\)? ?(\d{14})/.exec(text)?.[1]) };
  }
};

const decodeUrlPart = text => {
  try {
    return decodeURIComponent(text);
  } catch {
    return undefined;
  }
};

const readDigitalLink = (path, query) => {
  const segments = /\/(01\/\d{8,14}(?:\/.*)?)$/.exec(path)?.[1].split('/');
  if (!segments) {
    return UNREAD_BARCODE;
  }
  const entries = [
    ...query.split('&').map(parameter => parameter.split('=')),
    ...segments.flatMap((segment, index) =>
      index % 2 === 0 ? [[segment, segments[index + 1]]] : []
    ),
  ];
  return readApplicationIdentifiers(
    Object.fromEntries(
      entries.map(([identifier, value = '']) => [identifier, decodeUrlPart(value)])
    )
  );
};

const readLabelledText = text => ({
  gtin: parseGtin(LABELLED_GTIN_PATTERN.exec(text)?.[1]),
  batchNo: LABELLED_BATCH_PATTERN.exec(text)?.[1] ?? null,
  expiry: parseExpiry(LABELLED_EXPIRY_PATTERN.exec(text)?.[1]),
});

const stripPrefixes = payload => {
  const text = payload.trim().replace(SYMBOLOGY_PREFIX_PATTERN, '');
  return text.startsWith(GROUP_SEPARATOR) ? text.slice(1) : text;
};

/**
 * Reads a bare GTIN, a GS1 element string, a GS1 Digital Link or labelled text. A URL is never
 * opened.
 *
 * @returns {{gtin: string|null, batchNo: string|null, expiry: string|null}} `gtin` has 14 digits.
 */
export const parseBarcode = payload => {
  const text = stripPrefixes(payload);
  if (GTIN_PATTERN.test(text)) {
    return { ...UNREAD_BARCODE, gtin: parseGtin(text) };
  }
  const urlMatch = URL_PATTERN.exec(text);
  if (urlMatch) {
    return readDigitalLink(urlMatch[1], urlMatch[2]);
  }
  return ELEMENT_STRING_PATTERN.test(text) ? readElementString(text) : readLabelledText(text);
};

/** The longest value of `barcodes.code`. */
const MAX_BARCODE_KEY_LENGTH = 200;

/** Returns the value of `barcodes.code` for `payload`: its GTIN, or else its own text. */
export const getBarcodeKey = payload =>
  parseBarcode(payload).gtin ??
  stripPrefixes(payload).replace(/\s+/g, ' ').slice(0, MAX_BARCODE_KEY_LENGTH).trim();

/** True if `text` in a search field came from a keyboard scanner and is not a typed name. */
export const isBarcodeLike = text => {
  const payload = stripPrefixes(text);
  return /^\d{8,}$/.test(payload) || URL_PATTERN.test(payload) || parseBarcode(text).gtin !== null;
};

/** Returns the one of a pack's `payloads` that says most: a batch, else a GTIN, else the first. */
export const chooseMostDetailedPayload = payloads =>
  payloads.find(payload => parseBarcode(payload).batchNo) ??
  payloads.find(payload => parseBarcode(payload).gtin) ??
  payloads[0];
