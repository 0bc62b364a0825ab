import type {AxiosInstance} from 'axios';

import type {AppServices} from '../../src/services/AppServices';
import {FakeBackgroundService} from './FakeBackgroundService';
import {FakeBillingService} from './FakeBillingService';
import {
  FakeDocumentPickerService,
  FakeHapticsService,
  FakeNetworkService,
  FakeOrientationService,
  FakeShareService,
} from './fakeDeviceServices';
import {FakeFileService} from './FakeFileService';
import {FakePushService} from './FakePushService';
import {FAKE_VIEWS} from './fakeViews';

/** Returns a full set of services whose fakes keep their concrete types. */
export function createFakeServices(http: AxiosInstance) {
  return {
    appVersion: '1.0.0',
    allowsHttpArticles: false,
    locale: {languageTag: 'en-US', uses24HourClock: true},
    deviceCurrency: 'USD',
    http,
    files: new FakeFileService(),
    network: new FakeNetworkService(),
    haptics: new FakeHapticsService(),
    orientation: new FakeOrientationService(),
    sharing: new FakeShareService(),
    documentPicker: new FakeDocumentPickerService(),
    billing: new FakeBillingService(),
    push: new FakePushService(),
    background: new FakeBackgroundService(),
    views: FAKE_VIEWS,
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
