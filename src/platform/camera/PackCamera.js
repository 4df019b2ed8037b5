import { useCallback, useEffect, useRef } from 'react';
import { useFrameOutput } from 'react-native-vision-camera';
import { useBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';

import { BARCODE_FORMATS } from './barcodeFormats';
import { CameraPreview } from './CameraPreview';
import { convertFrameText } from './frameText';

// Recognition runs on its own thread and skips frames while busy, so none are skipped in advance.
const TEXT_OPTIONS = { language: 'latin', frameSkipThreshold: 1 };

// Dropped frames are expected during analysis; the default handler logs a warning for each.
const ignoreDroppedFrame = () => {};

/** Reports barcodes and text from one stream, since many phones cannot run two analysis streams. */
export const PackCamera = ({ onCodes, onText, onError, isActive, isTorchOn }) => {
  const barcodeScanner = useBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });
  const { scanText } = useTextRecognition(TEXT_OPTIONS);
  const previousTextJson = useRef(null);

  // A ref keeps the worklet's identity stable; a new worklet is serialised to the camera thread.
  const handlers = useRef(null);
  useEffect(() => {
    handlers.current = { onCodes, onText, onError };
    return () => {
      handlers.current = {};
    };
  }, [onCodes, onText, onError]);

  const reportFrame = useCallback((payloads, frameText) => {
    handlers.current.onCodes?.(payloads);
    // While busy, the recogniser repeats its last result, which must not count as a second reading.
    const textJson = JSON.stringify(frameText);
    if (textJson !== previousTextJson.current) {
      previousTextJson.current = textJson;
      handlers.current.onText?.(convertFrameText(frameText));
    }
  }, []);

  const reportFailure = useCallback(message => handlers.current.onError?.(new Error(message)), []);

  const analyseFrame = useCallback(
    frame => {
      'worklet';
      try {
        const payloads = barcodeScanner.scanCodes(frame).map(code => code.rawValue);
        scheduleOnRN(reportFrame, payloads.filter(Boolean), scanText(frame));
      } catch (error) {
        scheduleOnRN(reportFailure, error.message);
      } finally {
        // An undisposed frame stalls the camera.
        frame.dispose();
      }
    },
    [barcodeScanner, scanText, reportFrame, reportFailure]
  );

  const output = useFrameOutput({
    // The Android recogniser copies the buffer as RGBA.
    pixelFormat: 'rgb',
    onFrame: analyseFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  return (
    <CameraPreview output={output} isActive={isActive} isTorchOn={isTorchOn} onError={onError} />
  );
};
