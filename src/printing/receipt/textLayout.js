import { toPrintableText } from './printableText';

const SEPARATOR = ' | ';

const splitLongWord = (word, columnCount) =>
  word.match(new RegExp(`.{1,${columnCount}}`, 'g')) ?? [];

/** Fills lines with `parts`, none of which is longer than `columnCount`. */
const fillLines = (parts, separator, columnCount) =>
  parts.reduce((lines, part) => {
    const extendedLine = lines[lines.length - 1] + separator + part;
    return lines.length > 0 && extendedLine.length <= columnCount
      ? [...lines.slice(0, -1), extendedLine]
      : [...lines, part];
  }, []);

const wrapWords = (text, columnCount) =>
  fillLines(
    text.split(' ').flatMap(word => splitLongWord(word, columnCount)),
    ' ',
    columnCount
  );

/** Returns `text` as printable lines. A list joined by " · " breaks between its items first. */
const wrapText = (text, columnCount) =>
  toPrintableText(text)
    .split('\n')
    .flatMap(paragraph =>
      fillLines(
        paragraph.split(SEPARATOR).flatMap(item => wrapWords(item, columnCount)),
        SEPARATOR,
        columnCount
      )
    );

/** Returns printable lines with `value` right-aligned on the last line of `label`, or below it. */
const layOutPair = (label, value, columnCount) => {
  const labelLines = wrapText(label, columnCount);
  const valueLines = wrapText(value, columnCount);
  const lastLabelLine = labelLines[labelLines.length - 1] ?? '';
  if (valueLines.length === 1 && lastLabelLine.length + valueLines[0].length < columnCount) {
    const sharedLine = lastLabelLine + valueLines[0].padStart(columnCount - lastLabelLine.length);
    return [...labelLines.slice(0, -1), sharedLine];
  }
  return [...labelLines, ...valueLines.map(line => line.padStart(columnCount))];
};

const BLOCK_LAYOUTS = {
  text: ({ text }, columnCount) => wrapText(text, columnCount),
  pair: ({ label, value }, columnCount) => layOutPair(label, value, columnCount),
  rule: (block, columnCount) => ['-'.repeat(columnCount)],
  blank: () => [''],
  qr: () => [],
};

/** Returns the text of `block` as printable ASCII lines of at most `columnCount` characters. */
export const layOutBlock = (block, columnCount) => BLOCK_LAYOUTS[block.type](block, columnCount);
