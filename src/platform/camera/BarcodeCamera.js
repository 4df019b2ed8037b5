import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { BARCODE_FORMATS } from './barcodeFormats';
import { CameraPreview } from './CameraPreview';

/** Reports the barcodes in each frame. */
export const BarcodeCamera = ({ onCodes, onError, isActive, isTorchOn }) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // `rawValue` keeps the GS1 group separators that `displayValue` can drop.
    onBarcodeScanned: barcodes => onCodes?.(barcodes.map(code => code.rawValue).filter(Boolean)),
    onError: error => onError?.(error),
  });

  return (
    <CameraPreview output={output} isActive={isActive} isTorchOn={isTorchOn} onError={onError} />
  );
};
