import {FX_RESOURCE, getQuotesResource} from '../../api/resources';
import {fetchSnapshot, readCachedSnapshot} from '../../api/snapshot';
import type {AlertMarket} from '../../domain/alerts';
import {GOLD_SYMBOL} from '../../domain/quote';
import type {AppServices} from '../../services/AppServices';
import {readStoredAlerts} from './alertStorage';
import {fireAlerts} from './fireAlerts';

async function fetchMarket({http, files}: AppServices): Promise<AlertMarket> {
  const [quotes, fxRates] = await Promise.all([
    fetchSnapshot(http, getQuotesResource([GOLD_SYMBOL])),
    fetchSnapshot(http, FX_RESOURCE).catch(() =>
      readCachedSnapshot(files, FX_RESOURCE),
    ),
  ]);
  return {
    quote: quotes.data.find(({symbol}) => symbol === GOLD_SYMBOL),
    rates: fxRates?.data.rates,
  };
}

/** Needs no Redux store, so Android's headless task can call it. Never rejects. */
export async function checkAlertsInBackground(
  services: AppServices,
): Promise<void> {
  try {
    const alerts = await readStoredAlerts(services.files);
    if (alerts.length > 0) {
      await fireAlerts(services, await fetchMarket(services), false);
    }
  } catch {
    // There is no screen to report to. The next run repeats the check.
  }
}
