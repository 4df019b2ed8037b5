import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { App, getRuntime } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createControls } from '../standIns/controls';
import { createBrowserServices } from './browserServices';
import { DevicePanel } from './DevicePanel';
import { loadFonts } from './fonts';

// dev/browser/device.js sets `initialControls` and drives the page through `preview`.
const controls = createControls(window.initialControls);
const services = createBrowserServices(controls);
window.preview = { controls, i18next, navigationRef, runtime: getRuntime(services) };

// The preview's server drops API requests while this cookie is false, as aeroplane mode would.
const storeOnlineStatus = ({ isOnline }) => {
  document.cookie = `isOnline=${isOnline}; SameSite=Strict`;
};
storeOnlineStatus(controls.getState());
controls.subscribe(storeOnlineStatus);

loadFonts().then(() => {
  // An error that the app's boundary catches is still reported as a page error.
  const root = createRoot(document.getElementById('root'), {
    onCaughtError: error => reportError(error),
  });
  root.render(<App services={services} />);
});

if (!navigator.webdriver) {
  createRoot(document.getElementById('device-panel')).render(<DevicePanel controls={controls} />);
}
