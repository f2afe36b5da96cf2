import '../lib/platform/polyfills';

import {AppRegistry, NativeModules} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {createPhoneServices} from '../lib/platform';
import {createFakeBilling} from './stand-ins/billing';

const API_PORT = 8000;

// The development API runs on the computer that serves this bundle.
const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const phoneServices = createPhoneServices({
  apiUrl: `http://${hostname}:${API_PORT}`,
});
const services = {
  ...phoneServices,
  billing: createFakeBilling({keyValueStore: phoneServices.keyValueStore}),
};

function DevelopmentApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevelopmentApp);
