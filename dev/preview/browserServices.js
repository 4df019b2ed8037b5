import { StyleSheet, View } from 'react-native';
import { createDatePicker } from '../standIns/datePicker';
import { encodeBase64 } from '../standIns/files';
import { createPickers } from '../standIns/pickers';
import { createSharedStandIns } from '../standIns/sharedStandIns';
import { createStorageServices } from '../standIns/storage';
import { createBrowserSqlite } from './browserSqlite';
import { fonts } from './fonts';

const promptForFile = async accept => {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const [file] = input.files;
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    base64: encodeBase64(new Uint8Array(await file.arrayBuffer())),
  };
};

const DateInput = ({ type, label, text, onChangeText }) => (
  <input
    type={type}
    aria-label={label}
    value={text}
    onChange={event => onChangeText(event.target.value)}
  />
);

// The sandbox blocks scripts; the same origin lets the document load fonts.
const HtmlView = ({ html, accessibilityLabel, style }) => (
  <View style={[styles.htmlView, style]}>
    <iframe title={accessibilityLabel} srcDoc={html} sandbox="allow-same-origin" />
  </View>
);

/** Creates the preview's `services`. The preview's own server forwards `/api` to the API. */
export const createBrowserServices = controls => ({
  ...createSharedStandIns(controls),
  ...createStorageServices(localStorage),
  ...createPickers(controls, promptForFile),
  config: { apiUrl: `${location.origin}/api`, deviceName: 'Browser preview' },
  sqlite: createBrowserSqlite(),
  DatePicker: createDatePicker(DateInput),
  HtmlView,
  fonts,
});

const styles = StyleSheet.create({
  htmlView: { flex: 1 },
});
