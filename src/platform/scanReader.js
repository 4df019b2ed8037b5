import TextRecognition from '@react-native-ml-kit/text-recognition';

// `confidence` comes from patches/ and exists only on Android.
const convertElement = ({ text, frame, confidence }) => ({
  text,
  x: frame.left,
  y: frame.top,
  width: frame.width,
  height: frame.height,
  confidence,
});

export const scanReader = {
  async readPhoto(uri) {
    const { blocks } = await TextRecognition.recognize(uri);
    const lines = blocks.flatMap(block => block.lines);
    return {
      lines: lines.map(line => ({
        words: line.elements.filter(element => element.frame).map(convertElement),
      })),
    };
  },
};
