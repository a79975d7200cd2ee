// uuid reads crypto.getRandomValues, so the polyfill is imported first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { DevRoot } from './DevRoot';

AppRegistry.registerComponent(appName, () => DevRoot);
