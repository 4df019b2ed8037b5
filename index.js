import './src/platform/polyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/platform/createServices';

// Babel replaces this expression with the variable's value at build time.
const services = createServices({ apiUrl: process.env.DAWABAHI_API_URL });

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
