import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

/** The back camera's preview, streaming to one `output`. */
export const CameraPreview = ({ output, isActive, isTorchOn, onError }) => {
  const device = useCameraDevice('back');
  const [isStarted, setIsStarted] = useState(false);
  // Android rejects any torch mode, even `off`, without a torch or a running session.
  const canSetTorch = isActive && isStarted && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
};
