import {Platform} from 'react-native';
import {getCurrencies} from 'react-native-localize';

import {version} from '../../package.json';
import {createHttpClient} from '../api/httpClient';
import type {AppServices} from '../services/AppServices';
import {backgroundService} from './backgroundService';
import {getDeviceLocale} from './deviceLocale';
import {documentPickerService} from './documentPickerService';
import {fileService} from './fileService';
import {hapticsService} from './hapticsService';
import {createNetworkService} from './networkService';
import {createOrientationService} from './orientationService';
import {shareService} from './shareService';
import {AndroidDatePicker} from './views/AndroidDatePicker';
import {ArticleView} from './views/ArticleView';
import {Gradient} from './views/Gradient';
import {IosDatePicker} from './views/IosDatePicker';

/** What differs between the release and the debug entry point. */
interface NativeServiceOptions extends Pick<
  AppServices,
  'allowsHttpArticles' | 'billing' | 'push'
> {
  apiUrl: string;
}

export function createNativeServices({
  apiUrl,
  ...entryServices
}: NativeServiceOptions): AppServices {
  return {
    ...entryServices,
    appVersion: version,
    locale: getDeviceLocale(),
    deviceCurrency: getCurrencies()[0],
    http: createHttpClient(apiUrl),
    files: fileService,
    network: createNetworkService(),
    haptics: hapticsService,
    orientation: createOrientationService(),
    sharing: shareService,
    documentPicker: documentPickerService,
    background: backgroundService,
    views: {
      DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
      ArticleView,
      Gradient,
    },
  };
}
