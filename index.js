import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { bundledServer } from './src/config';
import { createDevicePorts } from './src/services/device';

const ports = createDevicePorts(bundledServer);

AppRegistry.registerComponent(appName, () => () => <App ports={ports} />);
