// uuid needs this before anything else loads.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/app/App';
import {bundledPinDirectory} from './src/entities/address/model/bundledPinDirectory';
import {phone} from './src/platform/phone';

function Parchi() {
  return createElement(App, {device: phone, pins: bundledPinDirectory});
}

AppRegistry.registerComponent(appName, () => Parchi);
