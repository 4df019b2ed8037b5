import fs from 'node:fs';
import path from 'node:path';
import { saveFile } from '../../src/database/files';
import { updateStoreProfile } from '../../src/database/storeProfile';

export const STORE_LOGO = {
  mimeType: 'image/png',
  base64: fs.readFileSync(path.join(__dirname, 'storeLogo.png'), 'base64'),
};

export const seedSettings = async context =>
  updateStoreProfile(context, {
    logoFileId: await saveFile(context, STORE_LOGO),
    upiId: 'nirmalmedicals@example',
    footerText: 'Get well soon. Returns within 7 days with this bill.',
  });
