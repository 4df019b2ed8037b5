import TextRecognition from '@react-native-ml-kit/text-recognition';

import { scanReader } from './scanReader';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const FRAME = { left: 10, top: 20, width: 40, height: 12 };
const BOX = { x: 10, y: 20, width: 40, height: 12 };

const createBlock = (...elements) => ({ lines: [{ elements }] });

test('flattens blocks into lines of positioned words', async () => {
  TextRecognition.recognize.mockResolvedValue({
    blocks: [
      createBlock({ text: 'DOLO', frame: FRAME, confidence: 0.9 }),
      createBlock({ text: '650', frame: FRAME }),
    ],
  });
  await expect(scanReader.readPhoto('file:///bill.jpg')).resolves.toEqual({
    lines: [
      { words: [{ text: 'DOLO', ...BOX, confidence: 0.9 }] },
      { words: [{ text: '650', ...BOX }] },
    ],
  });
});

test('omits a word without a frame', async () => {
  TextRecognition.recognize.mockResolvedValue({ blocks: [createBlock({ text: 'DOLO' })] });
  await expect(scanReader.readPhoto('file:///bill.jpg')).resolves.toEqual({
    lines: [{ words: [] }],
  });
});

test('rejects when recognition fails', async () => {
  TextRecognition.recognize.mockRejectedValue(new Error('Text recognition failed'));
  await expect(scanReader.readPhoto('file:///bill.jpg')).rejects.toThrow('recognition failed');
});
