import type {AxiosInstance} from 'axios';

import type {DeviceLocale} from '../domain/formatting/dateFormatter';
import type {BackgroundService} from './BackgroundService';
import type {BillingService} from './BillingService';
import type {
  DocumentPickerService,
  HapticsService,
  NetworkService,
  OrientationService,
  ShareService,
} from './deviceServices';
import type {FileService} from './FileService';
import type {NativeViews} from './nativeViews';
import type {PushService} from './PushService';

/** Everything outside JavaScript that the app uses. An entry point provides it. */
export interface AppServices {
  appVersion: string;
  /** False in release builds, where articles open over HTTPS only. */
  allowsHttpArticles: boolean;
  locale: DeviceLocale;
  /** ISO 4217 code of the device's region; the first display currency. */
  deviceCurrency: string;
  http: AxiosInstance;
  files: FileService;
  network: NetworkService;
  haptics: HapticsService;
  orientation: OrientationService;
  sharing: ShareService;
  documentPicker: DocumentPickerService;
  billing: BillingService;
  push: PushService;
  background: BackgroundService;
  views: NativeViews;
}
