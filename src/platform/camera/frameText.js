// The library miscalculates `elementFrame.x` and `.y`, so the box comes from the corner points.
const convertElement = ({ elementText, elementCornerPoints }) => {
  const xValues = elementCornerPoints.map(point => point.x);
  const yValues = elementCornerPoints.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    text: elementText,
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
};

const hasCornerPoints = element => element.elementCornerPoints.length > 0;

/** @returns {import('../../services').ScanResult} The text of one ocr-plus result. */
export const convertFrameText = ({ blocks }) => ({
  lines: blocks
    .flatMap(block => block.lines)
    .map(line => ({ words: line.elements.filter(hasCornerPoints).map(convertElement) })),
});
