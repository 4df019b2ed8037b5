import { BarcodeCamera } from './BarcodeCamera';
import { DocumentCamera } from './DocumentCamera';
import { PackCamera } from './PackCamera';

const CAMERA_BY_MODE = { barcode: BarcodeCamera, pack: PackCamera, document: DocumentCamera };

/** @param {import('../../services').CameraViewProps} props */
export const CameraView = ({ mode, ...cameraProps }) => {
  const ModeCamera = CAMERA_BY_MODE[mode];
  return <ModeCamera {...cameraProps} />;
};
