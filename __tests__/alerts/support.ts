import {createAlert, type PriceAlert} from '../../src/domain/alerts';
import {updateStoredAlerts} from '../../src/store/alerts/alertStorage';
import {
  createTestEnvironment,
  type TestEnvironment,
} from '../support/testServices';

/** Stores an alert for gold above 2050 USD, with notifications permitted. */
export async function createAlertEnvironment(
  changes: Partial<PriceAlert> = {},
): Promise<TestEnvironment> {
  const environment = createTestEnvironment();
  const alert = createAlert(
    'alert-1',
    {direction: 'above', targetPrice: 2050, currency: 'USD', priceUnit: 'oz'},
    undefined,
  );
  await updateStoredAlerts(environment.services.files, () => [
    {...alert, ...changes},
  ]);
  environment.services.push.permission = 'granted';
  return environment;
}
