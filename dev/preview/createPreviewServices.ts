import {version} from '../../package.json';
import {createHttpClient} from '../../src/api/httpClient';
import {PLAN_IDS} from '../../src/domain/entitlement';
import type {AppServices} from '../../src/services/AppServices';
import {createFakeServices} from '../fakes/createFakeServices';
import {
  FakeBillingService,
  PURCHASE_OUTCOMES,
  STORE_OUTCOMES,
} from '../fakes/FakeBillingService';
import {FakePushService} from '../fakes/FakePushService';
import {
  createBrowserDocumentPicker,
  createBrowserFiles,
  createBrowserNetwork,
  createBrowserSharing,
} from './browserServices';
import {BROWSER_VIEWS} from './browserViews';

const PURCHASED_PLAN_KEY = 'purchasedPlan';
const SCRIPTED_MESSAGE_DELAY_MS = 3000;

function findValue<T extends string>(
  values: readonly T[],
  text: string | null,
): T | undefined {
  return values.find(value => value === text);
}

/** A purchase is kept in localStorage, so that it survives a reload. */
function createPreviewBilling(parameters: URLSearchParams): FakeBillingService {
  const billing = new FakeBillingService(plan =>
    localStorage.setItem(PURCHASED_PLAN_KEY, plan),
  );
  const entitlement = parameters.get('entitlement');
  if (entitlement === 'expired') {
    localStorage.removeItem(PURCHASED_PLAN_KEY);
  }
  const planName = entitlement === 'premium' ? 'yearly' : entitlement;
  billing.ownedPlan =
    findValue(PLAN_IDS, planName) ??
    findValue(PLAN_IDS, localStorage.getItem(PURCHASED_PLAN_KEY)) ??
    null;
  billing.restorablePlan = entitlement === 'restorable' ? 'yearly' : null;

  function getOutcome<T extends string>(outcomes: readonly T[], name: string) {
    return findValue(outcomes, parameters.get(name)) ?? 'succeed';
  }
  billing.plansOutcome = getOutcome(STORE_OUTCOMES, 'plans');
  billing.purchaseOutcome = getOutcome(PURCHASE_OUTCOMES, 'purchase');
  billing.restoreOutcome = getOutcome(STORE_OUTCOMES, 'restore');
  billing.checkOutcome = getOutcome(STORE_OUTCOMES, 'entitlementCheck');
  return billing;
}

function createPreviewPush(parameters: URLSearchParams): FakePushService {
  const push = new FakePushService();
  push.permission =
    findValue(['granted', 'denied'], parameters.get('push')) ?? 'undetermined';
  const type = findValue(['received', 'opened'], parameters.get('pushMessage'));
  if (type) {
    const message = {
      title: 'Gold is on the move',
      body: 'See the latest price',
    };
    setTimeout(
      () => push.emitEvent({type, message}),
      SCRIPTED_MESSAGE_DELAY_MS,
    );
  }
  return push;
}

/** `parameters` holds the preview's switches, which docs/development.md lists. */
export async function createPreviewServices(
  parameters: URLSearchParams,
): Promise<AppServices> {
  const http = createHttpClient(parameters.get('apiUrl') ?? '/api');
  const files = await createBrowserFiles();
  if (parameters.get('storage') === 'full') {
    files.selectFault = ({type}) =>
      type === 'writeFile' ? 'reject' : undefined;
  }

  return {
    ...createFakeServices(http),
    appVersion: version,
    allowsHttpArticles: true,
    locale: {
      languageTag: parameters.get('locale') ?? 'en-US',
      uses24HourClock: true,
    },
    deviceCurrency: parameters.get('currency') ?? 'USD',
    files,
    network: createBrowserNetwork(parameters.get('network') !== 'offline'),
    sharing: createBrowserSharing(files),
    documentPicker: createBrowserDocumentPicker(),
    billing: createPreviewBilling(parameters),
    push: createPreviewPush(parameters),
    views: BROWSER_VIEWS,
  };
}
