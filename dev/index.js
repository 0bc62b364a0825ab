import {createNativeServices} from '../src/native/createNativeServices';
import {registerApp} from '../src/native/registerApp';
import {getDevApiUrl} from './devApiUrl';
import {FakeBillingService} from './fakes/FakeBillingService';
import {FakePushService} from './fakes/FakePushService';

registerApp(
  createNativeServices({
    apiUrl: getDevApiUrl(),
    allowsHttpArticles: true,
    billing: new FakeBillingService(),
    push: new FakePushService(),
  }),
);
