import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createControls } from '../standIns/controls';
import { createBrowserServices } from './browserServices';
import { DevicePanel } from './DevicePanel';
import { loadFonts } from './fonts';

// dev/browser/device.js sets `initialControls` and drives the page through `preview`.
const controls = createControls(window.initialControls);
window.preview = { controls, i18next, navigationRef };

const services = createBrowserServices(controls);

// The preview's server drops API requests while this cookie is false, as aeroplane mode would.
const storeOnlineStatus = ({ isOnline }) => {
  document.cookie = `isOnline=${isOnline}; SameSite=Strict`;
};
storeOnlineStatus(controls.getState());
controls.subscribe(storeOnlineStatus);

loadFonts().then(() => {
  createRoot(document.getElementById('root')).render(<App services={services} />);
});

if (!navigator.webdriver) {
  createRoot(document.getElementById('device-panel')).render(<DevicePanel controls={controls} />);
}
