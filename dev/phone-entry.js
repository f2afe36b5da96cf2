import '../lib/platform/polyfills';

import {AppRegistry} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {createPhoneServices} from '../lib/platform';

const services = createPhoneServices();

function DevelopmentApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevelopmentApp);
