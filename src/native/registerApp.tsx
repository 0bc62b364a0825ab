import {AppRegistry} from 'react-native';

import {App} from '../../App';
import {name as appName} from '../../app.json';
import type {AppServices} from '../services/AppServices';
import {checkAlertsInBackground} from '../store/alerts/backgroundCheck';
import {registerHeadlessTask} from './backgroundService';

/** Registers everything that the native projects start by name. */
export function registerApp(services: AppServices): void {
  function Root() {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
  registerHeadlessTask(() => checkAlertsInBackground(services));
}
