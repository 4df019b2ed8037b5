import { createFileUri, encodeBase64, parseFileUri } from './files';

const WHATSAPP_URL_PREFIX = 'whatsapp:';

export const createClock = controls => ({
  now: () => Date.now() + controls.getState().clockOffsetMs,
});

export const createNetwork = controls => ({
  subscribe(listener) {
    listener(controls.getState().isOnline);
    return controls.subscribe((state, previousState) => {
      if (state.isOnline !== previousState.isOnline) {
        listener(state.isOnline);
      }
    });
  },
});

export const createPermissions = controls => {
  const getStatus = async name => controls.getState()[`${name}Permission`];
  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    async openSettings() {
      controls.update({ settingsOpenCount: controls.getState().settingsOpenCount + 1 });
    },
  };
};

export const createLinking = controls => ({
  async openUrl(url) {
    if (url.startsWith(WHATSAPP_URL_PREFIX) && !controls.getState().isWhatsAppInstalled) {
      return false;
    }
    controls.append('openedUrls', url);
    return true;
  },
});

export const createShare = controls => ({
  shareText: async message => controls.append('sharedTexts', message),
  shareFile: async ({ uri, mimeType }) =>
    controls.append('sharedFiles', { ...parseFileUri(uri), mimeType }),
  shareFiles: async ({ uris, mimeType }) =>
    uris.forEach(uri => controls.append('sharedFiles', { ...parseFileUri(uri), mimeType })),
});

export const createHaptics = controls => ({
  signalSuccess: () => controls.append('hapticSignals', 'success'),
  signalError: () => controls.append('hapticSignals', 'error'),
});

export const createNotifications = controls => ({
  replaceScheduled: async scheduledNotifications => controls.update({ scheduledNotifications }),
  subscribeToPress(listener) {
    const deliverPress = ({ pressedNotificationData }) => {
      if (pressedNotificationData) {
        controls.update({ pressedNotificationData: null });
        listener(pressedNotificationData);
      }
    };
    deliverPress(controls.getState());
    return controls.subscribe(deliverPress);
  },
});

/** The file holds the document's HTML, which a browser can print to a real PDF. */
export const createPdfWriter = controls => ({
  async createPdf(document) {
    if (document.fileName.includes('/')) {
      throw new Error(`fileName must not contain "/", but is "${document.fileName}"`);
    }
    controls.append('pdfDocuments', document);
    return createFileUri({
      name: `${document.fileName}.html`,
      mimeType: 'text/html',
      base64: encodeBase64(new TextEncoder().encode(document.html)),
    });
  },
});
