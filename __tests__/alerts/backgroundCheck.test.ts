import {FakeFileService} from '../../dev/fakes/FakeFileService';
import {selectAlerts} from '../../src/store/alerts/alertsSlice';
import {deleteAllAlerts} from '../../src/store/alerts/alertThunks';
import {checkAlertsInBackground} from '../../src/store/alerts/backgroundCheck';
import {watchAlerts} from '../../src/store/alerts/watchAlerts';
import {createAppStore} from '../../src/store/createAppStore';
import {createTestEnvironment} from '../support/testServices';
import {createAlertEnvironment} from './support';

it('notifies without an app store', async () => {
  const {services, stub} = await createAlertEnvironment();
  stub.market.setQuote('XAU', {price: 2060});

  await checkAlertsInBackground(services);

  expect(services.push.shownMessages).toEqual([
    {
      title: 'Gold rose to $2,050.00',
      body: expect.stringMatching(/^\$2,060.00 per troy oz at \d\d:\d\d$/),
    },
  ]);
});

it('fires once when checks with separate services overlap', async () => {
  const {services, stub} = await createAlertEnvironment();
  const files = new FakeFileService(services.files.backend);
  stub.market.setQuote('XAU', {price: 2060});

  await Promise.all([
    checkAlertsInBackground(services),
    checkAlertsInBackground({...services, files}),
  ]);

  expect(services.push.shownMessages).toHaveLength(1);
});

it('converts with the latest exchange rate', async () => {
  const {services, stub} = await createAlertEnvironment({currency: 'EUR'});
  stub.market.fxRates.rates.EUR = 1.1;

  await checkAlertsInBackground(services);

  expect(services.push.shownMessages[0].body).toMatch(/^€2,200.00/);
});

it('formats the message in the same digits as the app', async () => {
  const {services, stub} = await createAlertEnvironment();
  services.locale = {...services.locale, languageTag: 'ar-EG'};
  stub.market.setQuote('XAU', {price: 2060});

  await checkAlertsInBackground(services);

  expect(services.push.shownMessages[0].title).toBe('Gold rose to $2,050.00');
});

it('sends no request without alerts', async () => {
  const {services, stub} = createTestEnvironment();

  await checkAlertsInBackground(services);

  expect(stub.requests).toEqual([]);
});

it('resolves when the server is unreachable', async () => {
  const {services, stub} = await createAlertEnvironment();
  stub.setSwitches({fault: 'offline'});

  await expect(checkAlertsInBackground(services)).resolves.toBeUndefined();
});

it('fires once, at the next check, after a failed write', async () => {
  const {services, stub} = await createAlertEnvironment();
  stub.market.setQuote('XAU', {price: 2060});
  services.files.selectFault = ({type}) =>
    type === 'writeFile' ? 'reject' : undefined;
  await checkAlertsInBackground(services);
  services.files.selectFault = () => undefined;

  await checkAlertsInBackground(services);

  expect(services.push.shownMessages).toHaveLength(1);
});

describe('with a running store', () => {
  async function launchStore() {
    const environment = await createAlertEnvironment();
    const store = createAppStore(environment.services);
    store.dispatch(watchAlerts());
    await jest.advanceTimersByTimeAsync(0);
    return {...environment, store};
  }

  it('updates the store from the scheduled task', async () => {
    const {services, stub, store} = await launchStore();
    stub.market.setQuote('XAU', {price: 2060});

    await services.background.runTask();

    expect(selectAlerts(store.getState())[0].isArmed).toBe(false);
  });

  it('deletes all alerts with their files', async () => {
    const {services, store} = await launchStore();

    await store.dispatch(deleteAllAlerts());

    expect(selectAlerts(store.getState())).toEqual([]);
    expect(await services.files.listFiles('documents')).toEqual([]);
  });

  it('cancels the task when no alert is left', async () => {
    const {services, store} = await launchStore();

    await store.dispatch(deleteAllAlerts());

    expect(services.background.isScheduled).toBe(false);
  });
});
