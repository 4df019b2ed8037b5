import { createCameraView } from './camera';
import { files } from './files';
import { createPrinter } from './printer';
import { createScanReader } from './scanReader';
import {
  createClock,
  createHaptics,
  createLinking,
  createNetwork,
  createNotifications,
  createPdfWriter,
  createPermissions,
  createShare,
} from './systemServices';

/** Creates the members of `Services` that are the same in Jest and in the browser preview. */
export const createSharedStandIns = controls => ({
  clock: createClock(controls),
  network: createNetwork(controls),
  permissions: createPermissions(controls),
  linking: createLinking(controls),
  share: createShare(controls),
  files,
  haptics: createHaptics(controls),
  notifications: createNotifications(controls),
  pdf: createPdfWriter(controls),
  printer: createPrinter(controls),
  CameraView: createCameraView(controls),
  scanReader: createScanReader(controls),
});
