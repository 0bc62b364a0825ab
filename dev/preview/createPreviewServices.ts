import {version} from '../../package.json';
import {createHttpClient} from '../../src/api/httpClient';
import type {AppServices} from '../../src/services/AppServices';
import {createFakeServices} from '../fakes/createFakeServices';
import {
  createBrowserDocumentPicker,
  createBrowserFiles,
  createBrowserNetwork,
  createBrowserSharing,
} from './browserServices';
import {BROWSER_VIEWS} from './browserViews';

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
    views: BROWSER_VIEWS,
  };
}
