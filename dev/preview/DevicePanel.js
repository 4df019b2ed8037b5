import { useEffect, useState, useSyncExternalStore } from 'react';
import { createFileUri } from '../standIns/files';
import { CameraControls } from './CameraControls';
import { ReceiptPicture, SavePdfButton } from './PrintedOutput';

const SWITCH_LABELS = {
  isOnline: 'Online',
  isWhatsAppInstalled: 'WhatsApp installed',
  isPrinterReachable: 'Printer in range',
};
const PERMISSION_LABELS = {
  cameraPermission: 'Camera',
  notificationsPermission: 'Notifications',
  bluetoothPermission: 'Bluetooth',
};
const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'];
const OUTPUT_KEYS = ['openedUrls', 'sharedTexts', 'sharedFiles', 'printJobs', 'settingsOpenCount'];

const LatestOutputs = ({ state }) => {
  const url = state.openedUrls.at(-1);
  const text = state.sharedTexts.at(-1);
  const file = state.sharedFiles.at(-1);
  const pdfDocument = state.pdfDocuments.at(-1);
  const printJob = state.printJobs.at(-1);
  return (
    <>
      {url && <p>Opened link: {url}</p>}
      {text && <p>Shared text: {text}</p>}
      {file && (
        <p>
          Shared file:{' '}
          <a
            href={createFileUri({ ...file, mimeType: 'application/octet-stream' })}
            download={file.name}
          >
            {file.name}
          </a>
        </p>
      )}
      {pdfDocument && <SavePdfButton pdfDocument={pdfDocument} />}
      {printJob && <ReceiptPicture bytes={printJob.bytes} />}
    </>
  );
};

/** Edits the simulated device's state, and opens by itself when the app shares, links or prints. */
export const DevicePanel = ({ controls }) => {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const [isOpen, setIsOpen] = useState(false);
  const [notification] = state.scheduledNotifications;

  useEffect(
    () =>
      controls.subscribe((nextState, previousState) => {
        if (OUTPUT_KEYS.some(key => nextState[key] !== previousState[key])) {
          setIsOpen(true);
        }
      }),
    [controls]
  );

  return (
    <details open={isOpen} onToggle={event => setIsOpen(event.target.open)}>
      <summary>Device</summary>
      {Object.entries(SWITCH_LABELS).map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={event => controls.update({ [key]: event.target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      {Object.entries(PERMISSION_LABELS).map(([key, label]) => (
        <label key={key}>
          <select
            value={state[key]}
            onChange={event => controls.update({ [key]: event.target.value })}
          >
            {PERMISSION_STATUSES.map(status => (
              <option key={status}>{status}</option>
            ))}
          </select>{' '}
          {label}
        </label>
      ))}
      <CameraControls controls={controls} state={state} />
      {notification && (
        <p>
          Notification at {new Date(notification.fireAt).toLocaleString()}: {notification.title}.{' '}
          {notification.body}{' '}
          <button onClick={() => controls.update({ pressedNotificationData: notification.data })}>
            Press
          </button>
        </p>
      )}
      <LatestOutputs state={state} />
    </details>
  );
};
