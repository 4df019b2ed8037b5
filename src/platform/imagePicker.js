import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const JPEG_QUALITY = 0.8;

export const imagePicker = {
  /** The `camera` source requires the camera permission to be granted already. */
  async pickImage({ source, maxDimension }) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: JPEG_QUALITY,
      // Converts HEIC photos to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return null;
    }
    if (response.errorCode) {
      throw new Error(
        `pickImage from ${source} failed: ${response.errorMessage ?? response.errorCode}`
      );
    }

    const [asset] = response.assets;
    return {
      uri: asset.uri,
      name: asset.fileName,
      // iOS builds the type from the file extension.
      mimeType: asset.type === 'image/jpg' ? 'image/jpeg' : asset.type,
      sizeBytes: asset.fileSize,
    };
  },
};
