import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const pickImage = source => imagePicker.pickImage({ source, maxDimension: 512 });

test('returns a gallery photo with a registered MIME type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 90 }],
  });
  await expect(pickImage('gallery')).resolves.toEqual({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 90,
  });
});

test('limits both sides to maxDimension', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  await pickImage('camera');
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 512, maxHeight: 512 })
  );
});

test('resolves to null on dismissal', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await expect(pickImage('gallery')).resolves.toBeNull();
});

test('rejects when the response has an errorCode', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(pickImage('camera')).rejects.toThrow('camera_unavailable');
});
