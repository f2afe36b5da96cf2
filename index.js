import './lib/platform/polyfills';

import {AppRegistry} from 'react-native';

import App from './App';
import {apiUrl, name as appName} from './app.json';
import {createPhoneServices} from './lib/platform';

const services = createPhoneServices({apiUrl});

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
