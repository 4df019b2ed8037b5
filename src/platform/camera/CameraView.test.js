import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import * as visionCamera from 'react-native-vision-camera';
import * as barcodeScanner from 'react-native-vision-camera-barcode-scanner';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';

import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScanner: jest.fn(),
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({ useTextRecognition: jest.fn() }));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, ...values) => callback(...values),
}));

const GS1_PAYLOAD = '0108901234567890\x1d10B12';
const CORNER_POINTS = [
  { x: 10, y: 22 },
  { x: 50, y: 20 },
  { x: 51, y: 32 },
  { x: 11, y: 34 },
];
const ELEMENT = { elementText: 'EXP', elementCornerPoints: CORNER_POINTS };
const FRAME_TEXT = { blocks: [{ lines: [{ elements: [ELEMENT] }] }] };

const getLastArgument = mockFunction => mockFunction.mock.lastCall[0];
const getCameraProps = () => getLastArgument(visionCamera.Camera);

describe('barcode mode', () => {
  test('reports raw payloads and omits binary codes', () => {
    const onCodes = jest.fn();
    render(<CameraView mode="barcode" isActive onCodes={onCodes} />);
    const { onBarcodeScanned } = getLastArgument(barcodeScanner.useBarcodeScannerOutput);
    onBarcodeScanned([{ rawValue: GS1_PAYLOAD }, { rawValue: undefined }]);
    expect(onCodes).toHaveBeenCalledWith([GS1_PAYLOAD]);
  });

  test('stops the session when inactive', () => {
    render(<CameraView mode="barcode" isActive={false} />);
    expect(getCameraProps().isActive).toBe(false);
  });

  test('sets the torch only after the session starts', () => {
    visionCamera.useCameraDevice.mockReturnValue({ hasTorch: true });
    render(<CameraView mode="barcode" isActive isTorchOn />);
    expect(getCameraProps().torchMode).toBeUndefined();
    act(() => getCameraProps().onStarted());
    expect(getCameraProps().torchMode).toBe('on');
  });

  test('sets no torch mode on a camera without a torch', () => {
    visionCamera.useCameraDevice.mockReturnValue({ hasTorch: false });
    render(<CameraView mode="barcode" isActive isTorchOn={false} />);
    act(() => getCameraProps().onStarted());
    expect(getCameraProps().torchMode).toBeUndefined();
  });
});

describe('pack mode', () => {
  const scanText = jest.fn();

  const emitFrame = () => {
    const frame = { dispose: jest.fn() };
    getLastArgument(visionCamera.useFrameOutput).onFrame(frame);
    return frame;
  };

  beforeEach(() => {
    scanText.mockReturnValue(FRAME_TEXT);
    useTextRecognition.mockReturnValue({ scanText });
    barcodeScanner.useBarcodeScanner.mockReturnValue({
      scanCodes: () => [{ rawValue: GS1_PAYLOAD }],
    });
  });

  test('reports barcodes', () => {
    const onCodes = jest.fn();
    render(<CameraView mode="pack" isActive onCodes={onCodes} />);
    emitFrame();
    expect(onCodes).toHaveBeenCalledWith([GS1_PAYLOAD]);
  });

  test('positions words by their corner points', () => {
    const onText = jest.fn();
    render(<CameraView mode="pack" isActive onText={onText} />);
    emitFrame();
    expect(onText).toHaveBeenCalledWith({
      lines: [{ words: [{ text: 'EXP', x: 10, y: 20, width: 41, height: 14 }] }],
    });
  });

  test('reports a repeated recognition result once', () => {
    const onText = jest.fn();
    render(<CameraView mode="pack" isActive onText={onText} />);
    emitFrame();
    emitFrame();
    expect(onText).toHaveBeenCalledTimes(1);
  });

  test('disposes the frame and reports the error when analysis throws', () => {
    const onError = jest.fn();
    scanText.mockImplementationOnce(() => {
      throw new Error('No native buffer');
    });
    render(<CameraView mode="pack" isActive onError={onError} />);
    expect(emitFrame().dispose).toHaveBeenCalledTimes(1);
    expect(onError).toHaveBeenCalledWith(new Error('No native buffer'));
  });
});

describe('document mode', () => {
  test('takePhoto resolves to a file URI', async () => {
    visionCamera.usePhotoOutput.mockReturnValue({
      capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }),
    });
    const ref = createRef();
    render(<CameraView mode="document" isActive ref={ref} />);
    await expect(ref.current.takePhoto()).resolves.toEqual({ uri: 'file:///cache/photo.jpg' });
  });
});
