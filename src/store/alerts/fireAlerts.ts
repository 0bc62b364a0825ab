import {
  type AlertMarket,
  evaluateAlert,
  isAwaitingDelivery,
  markDelivered,
  type PriceAlert,
} from '../../domain/alerts';
import {toLocalDate} from '../../domain/calendarDate';
import type {DeviceLocale} from '../../domain/formatting/dateFormatter';
import {createFormatter} from '../../domain/formatting/formatter';
import {i18n} from '../../i18n';
import type {AppServices} from '../../services/AppServices';
import type {PushMessage} from '../../services/PushService';
import {updateStoredAlerts} from './alertStorage';

function createAlertMessage(
  {direction, targetPrice, currency, priceUnit, lastCrossing}: PriceAlert,
  locale: DeviceLocale,
): PushMessage {
  const {formatMoney, formatRecentInstant} = createFormatter(locale);
  const now = Date.now();
  return {
    title: i18n.t(`alerts:message.${direction}`, {
      price: formatMoney(targetPrice, currency),
    }),
    body: i18n.t('alerts:message.body', {
      price: formatMoney(lastCrossing?.price, currency),
      unit: i18n.t(`priceUnits.${priceUnit}.short`),
      time: formatRecentInstant(lastCrossing?.ts ?? now, toLocalDate(now)),
    }),
  };
}

/**
 * Evaluates the stored alerts and shows a message for each crossing. A crossing
 * is saved before it is shown, so it cannot fire twice. One that can be shown
 * neither in the app nor as a notification stays undelivered until a later call.
 */
export async function fireAlerts(
  {files, push, locale}: AppServices,
  market: AlertMarket,
  isForeground: boolean,
): Promise<void> {
  const canDeliver = isForeground || (await push.getPermission()) === 'granted';
  let dueAlerts: PriceAlert[] = [];
  await updateStoredAlerts(files, alerts => {
    const now = Date.now();
    const evaluated = alerts.map(alert => evaluateAlert(alert, market, now));
    if (!canDeliver) {
      return evaluated;
    }
    dueAlerts = evaluated.filter(isAwaitingDelivery);
    return evaluated.map(markDelivered);
  });
  await Promise.all(
    dueAlerts.map(alert => push.showMessage(createAlertMessage(alert, locale))),
  );
}
