import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/adapters/nativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
