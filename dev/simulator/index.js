// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../mobile/app.json';
import { SimulatorApp } from './SimulatorApp';

AppRegistry.registerComponent(appName, () => SimulatorApp);
