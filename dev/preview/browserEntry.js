import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import '../index';

const query = new URLSearchParams(location.search);

function configureFakes(controls) {
  controls.device.behavior.preferredLanguages = navigator.languages.map(
    languageTag => languageTag.split('-')[0],
  );
  if (query.get('autoplay') === 'off') {
    controls.samplePlayer.behavior.autoplay = 'off';
  }
  window.controls = controls;
  // Browser tests define this function in an init script.
  window.onBeforeLaunch?.(controls);
}

AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: {
    isPanelHidden: query.get('panel') === 'hidden',
    onBeforeLaunch: configureFakes,
  },
});
