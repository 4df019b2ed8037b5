import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFileUri } from './files';

const FRAME_INTERVAL_MS = 100;

const PHOTO_URI = createFileUri({
  name: 'photo.png',
  mimeType: 'image/png',
  base64:
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
});

/** Creates a `services.CameraView` whose every frame shows `cameraCodes` and `cameraText`. */
export const createCameraView = controls =>
  function CameraView({ mode, isActive, onCodes, onText, ref }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: PHOTO_URI }) }), []);

    useEffect(() => {
      if (!isActive || mode === 'document') {
        return undefined;
      }
      const timer = setInterval(() => {
        const { cameraCodes, cameraText } = controls.getState();
        onCodes?.(cameraCodes);
        if (mode === 'pack') {
          onText?.(cameraText);
        }
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isActive, mode, onCodes, onText]);

    return <View style={styles.viewfinder} />;
  };

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: 'dimgray' },
});
