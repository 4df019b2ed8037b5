import { createContext, useContext } from 'react';

/**
 * @typedef {object} SqliteConnection
 * @property {(sql: string, parameters?: Array<string|number|null>) => Promise<object[]>} execute
 *   Runs one statement and resolves to its rows. `src/database/database.js` serialises all calls.
 * @property {() => Promise<void>} close
 */

/** @typedef {{uri: string, name: string, mimeType: string, sizeBytes: number}} PickedFile */

/** @typedef {'granted'|'denied'|'blocked'} PermissionStatus `blocked` needs system settings. */

/** @typedef {'camera'|'notifications'|'bluetooth'} PermissionName */

/**
 * Recognised text, in pixels from the top left of the upright image.
 *
 * @typedef {{lines: Array<{words: Array<{text: string, x: number, y: number, width: number,
 *   height: number, confidence?: number}>}>}} ScanResult
 */

/**
 * @typedef {object} CameraViewProps
 * @property {'barcode'|'pack'|'document'} mode
 * @property {boolean} isActive False releases the camera.
 * @property {boolean} isTorchOn
 * @property {(payloads: string[]) => void} [onCodes] Per analysed frame in barcode and pack mode.
 * @property {(result: ScanResult) => void} [onText] Per analysed frame in pack mode.
 * @property {(error: Error) => void} [onError]
 * @property {import('react').Ref<{takePhoto: () => Promise<{uri: string}>}>} [ref] Document mode.
 */

/**
 * Every device capability. `index.js` passes the phone's adapters; `dev/` and tests pass stand-ins.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string, deviceName: string}} config
 * @property {{now: () => number}} clock Device time in epoch milliseconds.
 * @property {{openConnection: (fileName: string) => Promise<SqliteConnection>,
 *   deleteDatabase: (fileName: string) => Promise<void>}} sqlite
 * @property {{getItem: Function, setItem: Function, removeItem: Function}} storage redux-persist's
 *   storage interface.
 * @property {{getSecret: (key: string) => Promise<string|null>,
 *   setSecret: (key: string, value: string) => Promise<void>,
 *   removeSecret: (key: string) => Promise<void>}} keychain Secrets never leave this device.
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => () => void}} network Calls
 *   `listener` with the current status, then on each change.
 * @property {{checkPermission: (name: PermissionName) => Promise<PermissionStatus>,
 *   requestPermission: (name: PermissionName) => Promise<PermissionStatus>,
 *   openSettings: () => Promise<void>}} permissions
 * @property {{openUrl: (url: string) => Promise<boolean>}} linking False if no app handles `url`.
 * @property {{shareText: (message: string) => Promise<void>,
 *   shareFile: (file: {uri: string, mimeType: string}) => Promise<void>,
 *   shareFiles: (files: {uris: string[], mimeType: string}) => Promise<void>}} share Dismissal
 *   resolves.
 * @property {{readBase64: (uri: string) => Promise<string>,
 *   writeTemporaryFile: (name: string, base64: string) => Promise<string>,
 *   createFormDataPart: (file: {name: string, mimeType: string, base64: string}) => Promise<any>}}
 *   files `writeTemporaryFile` resolves to a URI; `createFormDataPart` to a `FormData` value.
 * @property {{pickDocument: () => Promise<PickedFile|null>}} documentPicker Null on dismissal.
 * @property {{pickImage: (options: {source: 'camera'|'gallery', maxDimension: number}) =>
 *   Promise<PickedFile|null>}} imagePicker Null on dismissal.
 * @property {import('react').ComponentType<{mode: 'date'|'time', value: Date, minimumDate?: Date,
 *   maximumDate?: Date, onConfirm: (value: Date) => void, onCancel: () => void}>} DatePicker
 *   Open while mounted. Shows `value` in Asia/Kolkata.
 * @property {{signalSuccess: () => void, signalError: () => void}} haptics
 * @property {{replaceScheduled: (notifications: Array<{id: string, title: string, body: string,
 *   fireAt: number, data: Record<string, string>}>, channelName: string) => Promise<void>,
 *   subscribeToPress: (listener: (data: Record<string, string>) => void) => () => void}}
 *   notifications `subscribeToPress` also reports the press that launched the app.
 * @property {import('react').ComponentType<{html: string, accessibilityLabel: string,
 *   style?: object}>} HtmlView Scripts and navigation are disabled.
 * @property {{getFontUrl: (fileName: string) => Promise<string>}} fonts URL of a file in
 *   `assets/fonts/` that `@font-face` can load in both `HtmlView` and `pdf`.
 * @property {{createPdf: (document: {html: string, fileName: string, widthPoints: number,
 *   heightPoints: number}) => Promise<string>}} pdf Resolves to the file's URI.
 * @property {{listPrinters: () => Promise<Array<{address: string, name: string}>>,
 *   printBytes: (address: string, bytes: Uint8Array) => Promise<void>}} printer `printBytes`
 *   connects, writes and disconnects; it rejects if the printer is unreachable or busy.
 * @property {import('react').ComponentType<CameraViewProps>} CameraView Fills its parent.
 * @property {{readPhoto: (uri: string) => Promise<ScanResult>}} scanReader
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
