// Must be the first import: uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
