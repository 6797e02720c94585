// uuid reads crypto.getRandomValues, so the polyfill must load first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneDevice } from './src/native/create-phone-device';

// Android can destroy and recreate the root view while a recording continues,
// so the device belongs to the JS runtime and not to a component.
const device = createPhoneDevice();

function PhoneApp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
