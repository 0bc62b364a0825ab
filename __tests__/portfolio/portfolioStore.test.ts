import {createHoldingFixture} from '../../e2e/portfolioFixtures';
import {addHolding, EMPTY_PORTFOLIO} from '../../src/domain/portfolio/holdings';
import type {AppServices} from '../../src/services/AppServices';
import {createAppStore} from '../../src/store/createAppStore';
import {
  selectPortfolio,
  selectPortfolioStatus,
} from '../../src/store/portfolio/portfolioSlice';
import {
  deletePortfolio,
  loadPortfolio,
  replacePortfolio,
  updatePortfolio,
} from '../../src/store/portfolio/portfolioThunks';
import {createTestEnvironment} from '../support/testServices';
import {createPortfolio, sellLots} from './builders';

async function launchStore(services: AppServices) {
  const store = createAppStore(services);
  await store.dispatch(loadPortfolio());
  return store;
}

async function loadStoredPortfolio(services: AppServices) {
  return selectPortfolio((await launchStore(services)).getState());
}

function addBar(id: string, fields = {}) {
  return updatePortfolio(portfolio =>
    addHolding(portfolio, createHoldingFixture(id, fields)),
  );
}

it('applies concurrent updates in turn, after a load still in progress', async () => {
  const {services} = createTestEnvironment();
  await (await launchStore(services)).dispatch(addBar('a'));
  const store = createAppStore(services);

  await Promise.all(
    [loadPortfolio(), addBar('b'), addBar('c')].map(thunk =>
      store.dispatch(thunk),
    ),
  );

  const {holdings} = await loadStoredPortfolio(services);
  expect(holdings.map(({id}) => id)).toEqual(['a', 'b', 'c']);
});

it('rejects with the cause and keeps the state when the write fails', async () => {
  const {services} = createTestEnvironment();
  const store = await launchStore(services);
  services.files.selectFault = () => 'reject';

  await expect(store.dispatch(addBar('a'))).rejects.toThrow('ENOSPC');

  expect(selectPortfolio(store.getState())).toEqual(EMPTY_PORTFOLIO);
});

it('never writes a document that would fail to load', async () => {
  const {services} = createTestEnvironment();
  const store = await launchStore(services);

  await expect(
    store.dispatch(addBar('a', {pricePerUnit: NaN})),
  ).rejects.toThrow('pricePerUnit');

  expect(await services.files.listFiles('documents')).toEqual([]);
});

it('never writes a sale whose holding is missing', async () => {
  const {services} = createTestEnvironment();
  const store = await launchStore(services);
  await store.dispatch(replacePortfolio(sellLots(createPortfolio({}))));
  const dropHoldings = updatePortfolio(({sales}) => ({holdings: [], sales}));

  await expect(store.dispatch(dropHoldings)).rejects.toThrow('No holding');

  expect((await loadStoredPortfolio(services)).holdings).toHaveLength(1);
});

it('refuses the second of two concurrent sales of one bar', async () => {
  const {services} = createTestEnvironment();
  const store = await launchStore(services);
  await store.dispatch(addBar('a'));
  const sellBar = () => store.dispatch(updatePortfolio(sellLots));

  const results = await Promise.allSettled([sellBar(), sellBar()]);

  expect(results.map(({status}) => status)).toEqual(['fulfilled', 'rejected']);
});

it('opens a version 1 file whole', async () => {
  const {services} = createTestEnvironment();
  const holding =
    '{"id":"h0","unitType":"bar1oz","quantity":0.3,"karat":24,"pricePerUnit":1800,"currency":"USD","purchasedAt":"2024-01-15","isGift":false,"note":"Ça va 金","remainingQty":0.05,"createdAt":"2026-01-01T12:00:00.000Z"}';
  const sale =
    '{"id":"s0","unitType":"bar1oz","quantity":0.25,"pricePerUnit":2100,"currency":"USD","soldAt":"2026-06-01","costBasis":450,"realizedGain":75,"lots":[{"holdingId":"h0","qty":0.25}]}';
  await services.files.writeFile(
    'documents',
    'portfolio.7.json',
    `{"version":1,"data":{"holdings":[${holding}],"sales":[${sale}]}}`,
  );

  expect(await loadStoredPortfolio(services)).toEqual(
    sellLots(createPortfolio({quantity: 0.3, note: 'Ça va 金'}), {
      quantity: 0.25,
    }),
  );
});

describe.each([
  ['unreadable', '{"version":1,"da'],
  ['newerVersion', '{"version":2,"data":{}}'],
])('with status %s', (status, text) => {
  async function launchOnFile() {
    const {services} = createTestEnvironment();
    await services.files.writeFile('documents', 'portfolio.1.json', text);
    return {services, store: await launchStore(services)};
  }

  it('refuses an update', async () => {
    const {store} = await launchOnFile();

    await expect(store.dispatch(addBar('a'))).rejects.toThrow(status);
  });

  it('archives the file for a replacement', async () => {
    const {services, store} = await launchOnFile();

    await store.dispatch(replacePortfolio(createPortfolio({})));

    expect(await loadStoredPortfolio(services)).toEqual(createPortfolio({}));
    expect(
      await services.files.readFile('documents', 'portfolio.1.archived'),
    ).toBe(text);
  });

  it('leaves the file alone for an invalid replacement', async () => {
    const {services, store} = await launchOnFile();
    const invalid = createPortfolio({karat: 99});

    await expect(store.dispatch(replacePortfolio(invalid))).rejects.toThrow(
      'karat',
    );

    expect(await services.files.listFiles('documents')).toEqual([
      'portfolio.1.json',
    ]);
  });

  it.each(['reject', 'truncate'] as const)(
    'keeps that status when the write of a replacement fails with %s',
    async fault => {
      const {services, store} = await launchOnFile();
      services.files.selectFault = ({type}) =>
        type === 'writeFile' ? fault : undefined;

      await expect(
        store.dispatch(replacePortfolio(EMPTY_PORTFOLIO)),
      ).rejects.toThrow(/no space left|incompletely/);

      const relaunched = await launchStore(services);
      expect(selectPortfolioStatus(relaunched.getState())).toBe(status);
    },
  );

  it('deletes the file and becomes ready', async () => {
    const {services, store} = await launchOnFile();

    await store.dispatch(deletePortfolio());

    expect(selectPortfolioStatus(store.getState())).toBe('ready');
    expect(await services.files.listFiles('documents')).toEqual([]);
  });
});
