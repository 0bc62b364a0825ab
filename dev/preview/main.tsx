import {AppRegistry} from 'react-native';

import {App} from '../../App';
import {createPreviewServices} from './createPreviewServices';

const services = await createPreviewServices(
  new URLSearchParams(window.location.search),
);

AppRegistry.registerComponent('Troyline', () => () => (
  <App services={services} />
));
AppRegistry.runApplication('Troyline', {
  rootTag: document.getElementById('root'),
});
