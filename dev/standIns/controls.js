import { SAMPLE_BILL } from './scanSamples';

const createInitialState = () => ({
  // Inputs: how the simulated device behaves.
  isOnline: true,
  isWhatsAppInstalled: true,
  cameraPermission: 'granted',
  notificationsPermission: 'granted',
  bluetoothPermission: 'granted',
  clockOffsetMs: 0,
  nextPickedFile: null,
  pressedNotificationData: null,
  cameraCodes: [],
  cameraText: { lines: [] },
  photoText: SAMPLE_BILL,
  printers: [{ address: '00:11:22:33:44:55', name: 'Counter printer' }],
  isPrinterReachable: true,

  // Outputs: what the app asked of the device, oldest first.
  openedUrls: [],
  sharedTexts: [],
  sharedFiles: [],
  pdfDocuments: [],
  printJobs: [],
  scheduledNotifications: [],
  hapticSignals: [],
  settingsOpenCount: 0,
});

/** Creates the observable, JSON-serialisable state that the stand-ins of one device share. */
export const createControls = (initialChanges = {}) => {
  const listeners = new Set();
  let state = createInitialState();

  const update = changes => {
    const unknownKey = Object.keys(changes).find(key => !(key in state));
    if (unknownKey) {
      throw new Error(`controls has no key "${unknownKey}"`);
    }
    const previousState = state;
    state = { ...state, ...changes };
    listeners.forEach(listener => listener(state, previousState));
  };

  update(initialChanges);
  return {
    update,
    getState: () => state,
    append: (key, item) => update({ [key]: [...state[key], item] }),
    /** Calls `listener(state, previousState)` after each update. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
