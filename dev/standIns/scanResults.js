const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 20;
const LINE_PITCH = 30;

/** Returns the ScanResult of `textLines` printed in a monospaced font, one recognised line each. */
export const createScanResult = textLines => ({
  lines: textLines.map((textLine, lineIndex) => ({
    words: [...textLine.matchAll(/\S+/g)].map(match => ({
      text: match[0],
      x: match.index * CHARACTER_WIDTH,
      y: lineIndex * LINE_PITCH,
      width: match[0].length * CHARACTER_WIDTH,
      height: TEXT_HEIGHT,
    })),
  })),
});

/** Returns `scanResult` with `transformWord` applied to each word. */
export const mapWords = (scanResult, transformWord) => ({
  lines: scanResult.lines.map(line => ({ words: line.words.map(transformWord) })),
});
