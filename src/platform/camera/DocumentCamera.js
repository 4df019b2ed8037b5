import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { createFileUri } from '../fileUri';
import { CameraPreview } from './CameraPreview';

// 5 megapixels give an A4 page about 220 dpi in a file small enough to store and upload.
const PHOTO_OPTIONS = {
  targetResolution: CommonResolutions.QHD_4_3,
  containerFormat: 'jpeg',
  quality: 0.85,
};

/** Exposes `takePhoto` through `ref`. */
export const DocumentCamera = ({ ref, isActive, isTorchOn, onError }) => {
  const output = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
        return { uri: createFileUri(filePath) };
      },
    }),
    [output]
  );

  return (
    <CameraPreview output={output} isActive={isActive} isTorchOn={isTorchOn} onError={onError} />
  );
};
