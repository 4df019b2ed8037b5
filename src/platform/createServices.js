import { CameraView } from './camera/CameraView';
import { createConfig } from './config';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { createFonts } from './fonts';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { imagePicker } from './imagePicker';
import { keychain } from './keychain';
import { linking } from './linking';
import { network } from './network';
import { createNotifications } from './notifications';
import { pdf } from './pdf';
import { permissions } from './permissions';
import { printer } from './printer';
import { scanReader } from './scanReader';
import { share } from './share';
import { sqlite } from './sqlite';
import { createStorage } from './storage';

/** @returns {import('../services').Services} The phone's adapters. */
export const createServices = ({ apiUrl }) => ({
  config: createConfig(apiUrl),
  clock: { now: Date.now },
  sqlite,
  storage: createStorage(),
  keychain,
  network,
  permissions,
  linking,
  share,
  files,
  documentPicker,
  imagePicker,
  DatePicker,
  haptics,
  notifications: createNotifications(),
  HtmlView,
  fonts: createFonts(),
  pdf,
  printer,
  CameraView,
  scanReader,
});
