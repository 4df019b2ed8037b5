const MAX_NAME_WORD_COUNT = 6;
const MAX_CANDIDATE_COUNT = 4;
const PROMINENT_HEIGHT_RATIO = 1.25;
const BOILERPLATE_PATTERN =
  /\b(?:EACH|CONTAINS?|COMPOSITION|STORE|STORAGE|KEEP|PROTECT|DOSAGE|DOSE|DIRECTED|SCHEDULE|WARNING|CAUTION|PRESCRIPTION|MANUFACTURED|MARKETED|MADE IN|LTD|LIMITED|PVT|TAXES|INCL|INCLUSIVE|EXCIPIENTS|COLOURS?|TRADE ?MARK|REACH|SHAKE|PHYSICIAN|PRACTITIONER|ROAD|PLOT|DISTT?)\b/i;
// The generic name is often printed larger than the brand, and cites a pharmacopoeia.
const GENERIC_NAME_PATTERN = /\b(?:I\.?P|B\.?P|U\.?S\.?P)\b/i;
const NAME_TOKEN_TYPES = ['code', 'ignored', 'packCount'];

const cleanName = text =>
  text
    .replace(/[®™*]|^R[xX]\b/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

const isNameLine = (line, tokens) =>
  /^[A-Z]{3}|^[A-Z]{1,2}[ -][A-Z]{2}/i.test(cleanName(line.text)) &&
  !/^(?:MFG|MFD|LIC|TABLETS?$|CAPSULES?$|[A-Z]+\d{4})/i.test(line.text) &&
  line.words.length <= MAX_NAME_WORD_COUNT &&
  !BOILERPLATE_PATTERN.test(line.text) &&
  tokens.every(token => token.line !== line || NAME_TOKEN_TYPES.includes(token.type));

/**
 * Returns the lines that may be the brand name, likeliest first.
 *
 * @returns {Array<{value: string, isUncertain: boolean, confidence: number}>}
 */
export const listNameCandidates = (lines, tokens) => {
  const isGeneric = line => GENERIC_NAME_PATTERN.test(line.text);
  const isProminent = line =>
    lines.every(
      other =>
        other === line || isGeneric(other) || line.height >= PROMINENT_HEIGHT_RATIO * other.height
    );
  return lines
    .filter(line => isNameLine(line, tokens))
    .sort((first, second) => isGeneric(first) - isGeneric(second) || second.height - first.height)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(line => ({
      value: cleanName(line.text),
      isUncertain: lines.length === 1 || isGeneric(line) || !isProminent(line),
      confidence: Math.min(...line.words.map(word => word.confidence)),
    }));
};
