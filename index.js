import {createBillingService} from './src/native/billing/createBillingService';
import {createNativeServices} from './src/native/createNativeServices';
import {createPushService} from './src/native/pushService';
import {registerApp} from './src/native/registerApp';
import NativeStoreBilling from './src/specs/NativeStoreBilling';

registerApp(
  createNativeServices({
    // babel.config.js validates and inlines this variable at build time.
    apiUrl: process.env.TROYLINE_API_URL,
    allowsHttpArticles: false,
    billing: createBillingService(NativeStoreBilling),
    push: createPushService(),
  }),
);
