import { useEffect, useImperativeHandle, useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createFileUri } from './files';

const FRAME_INTERVAL_MS = 100;

const PHOTO_URI = createFileUri({
  name: 'photo.png',
  mimeType: 'image/png',
  base64:
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVQI12O4BwAA4ADfrAU6tAAAAABJRU5ErkJggg==',
});

/** Returns what the lens would show, as text. */
const describeScene = (mode, { cameraCodes, cameraText, photoText }) => {
  const { lines } = mode === 'document' ? photoText : cameraText;
  const textLines = lines.map(line => line.words.map(word => word.text).join(' '));
  return [
    ...(mode === 'barcode' ? [] : textLines),
    ...(mode === 'document' ? [] : cameraCodes),
  ].join('\n');
};

/**
 * Creates a `services.CameraView` that sees `cameraCodes` and `cameraText`. Like the phone's, it
 * reports codes in every frame and text only when it changes.
 */
export const createCameraView = controls =>
  function CameraView({ mode, isActive, onCodes, onText, ref }) {
    const scene = useSyncExternalStore(controls.subscribe, () =>
      describeScene(mode, controls.getState())
    );
    useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: PHOTO_URI }) }), []);

    useEffect(() => {
      if (!isActive || mode === 'document') {
        return undefined;
      }
      let reportedText = null;
      const timer = setInterval(() => {
        const { cameraCodes, cameraText } = controls.getState();
        onCodes?.(cameraCodes);
        if (mode === 'pack' && cameraText !== reportedText) {
          reportedText = cameraText;
          onText?.(cameraText);
        }
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isActive, mode, onCodes, onText]);

    return (
      <View aria-hidden style={styles.viewfinder}>
        {scene !== '' && (
          <Text style={[styles.paper, mode === 'document' && styles.smallPrint]}>{scene}</Text>
        )}
      </View>
    );
  };

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 56,
    backgroundColor: 'dimgray',
  },
  paper: { padding: 16, fontFamily: 'monospace', backgroundColor: 'whitesmoke' },
  smallPrint: { fontSize: 7 },
});
