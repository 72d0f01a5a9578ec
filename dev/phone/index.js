// The entry of debug builds: the real app and adapters, pointed at the server of `npm run dev`.
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createDevicePorts } from '../../src/services/device';
import devServer from './server.json';

const ports = createDevicePorts(devServer);

AppRegistry.registerComponent(appName, () => () => <App ports={ports} />);
