import '../../src/i18n';

import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {AppProviders} from '../../src/context/AppProviders';
import {decodeBackup} from '../../src/domain/transfer/backup';
import {CrashBoundary} from '../../src/screens/crash/CrashBoundary';
import {createAppStore} from '../../src/store/createAppStore';
import {loadPortfolio} from '../../src/store/portfolio/portfolioThunks';
import {pressControl} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';
import {PORTFOLIO, seedPortfolio} from '../transfer/support';

let isFailing: boolean;

function Content() {
  if (isFailing) {
    throw new Error('Rendering failed.');
  }
  return <Text>Running</Text>;
}

async function renderCrashedApp() {
  const {services} = createTestEnvironment();
  await seedPortfolio(services);
  const store = createAppStore(services);
  await store.dispatch(loadPortfolio());
  render(
    <AppProviders services={services} store={store}>
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    </AppProviders>,
  );
  return services;
}

beforeEach(() => {
  isFailing = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

it('renders the app again on restart', async () => {
  await renderCrashedApp();
  isFailing = false;

  await pressControl('button', 'Restart Troyline');

  expect(screen.getByText('Running')).toBeOnTheScreen();
});

it('returns to the error screen when the restart fails too', async () => {
  await renderCrashedApp();

  await pressControl('button', 'Restart Troyline');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('exports a backup of the whole portfolio', async () => {
  const {files, sharing} = await renderCrashedApp();

  await pressControl('button', 'Export a backup');

  const text = await files.readFile('exports', sharing.sharedFiles[0].name);
  expect(decodeBackup(text).portfolio).toEqual(PORTFOLIO);
});
