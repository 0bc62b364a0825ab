import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../context/FormatterContext';
import {
  type AlertDirection,
  type AlertTarget,
  findTargetError,
  getAlertPrice,
  type PriceAlert,
  type PriceBasis,
} from '../../domain/alerts';
import {roundMoney} from '../../domain/currency';
import {useAppSelector} from '../../hooks/storeHooks';
import {useNumberInput} from '../../hooks/useNumberInput';
import {selectAlertMarket} from '../../store/alerts/alertSelectors';
import {selectAlerts} from '../../store/alerts/alertsSlice';
import {selectSettings} from '../../store/settingsSlice';

interface AlertForm {
  basis: PriceBasis;
  currentPrice: number | undefined;
  direction: AlertDirection;
  priceText: string;
  isDirty: boolean;
  /** Undefined while `errorMessage` is set. */
  target: AlertTarget | undefined;
  errorMessage: string | undefined;
  setDirection: (direction: AlertDirection) => void;
  setPriceText: (text: string) => void;
  /** Sets the target at `ratio` from the current price, such as -0.02. */
  applyOffset: (ratio: number) => void;
}

/** A new alert takes the display currency and unit; `alert` keeps its own. */
export function useAlertForm(alert: PriceAlert | undefined): AlertForm {
  const {t} = useTranslation(['alerts', 'common']);
  const {formatInput, formatMoney} = useFormatter();
  const readNumber = useNumberInput();
  const settings = useAppSelector(selectSettings);
  const market = useAppSelector(selectAlertMarket);
  const alerts = useAppSelector(selectAlerts);
  const initialText = alert ? formatInput(alert.targetPrice) : '';
  const [priceText, setPriceText] = useState(initialText);
  const [chosenDirection, setDirection] = useState(alert?.direction);

  const {currency, priceUnit} = alert ?? settings;
  const basis = {currency, priceUnit};
  const currentPrice = getAlertPrice(basis, market);
  const typed = readNumber(priceText, 'price');
  const targetPrice = roundMoney(typed.value ?? 0, currency);
  // Until the user chooses a direction, it follows the typed price.
  const isBelow = targetPrice > 0 && targetPrice < (currentPrice ?? 0);
  const direction = chosenDirection ?? (isBelow ? 'below' : 'above');
  const target = {...basis, direction, targetPrice};

  const otherAlerts = alerts.filter(({id}) => id !== alert?.id);
  const targetError = findTargetError(target, otherAlerts, market);
  const targetErrorMessages = {
    notPositive: t('common:numberErrors.notPositive'),
    duplicate: t('form.errors.duplicate'),
    alreadyReached: t(`form.errors.${direction}`, {
      price: formatMoney(currentPrice, currency),
    }),
  };
  const errorMessage =
    typed.errorMessage ?? (targetError && targetErrorMessages[targetError]);

  return {
    basis,
    currentPrice,
    direction,
    priceText,
    isDirty:
      priceText !== initialText || (!!alert && direction !== alert.direction),
    target: errorMessage === undefined ? target : undefined,
    errorMessage,
    setDirection,
    setPriceText,
    applyOffset(ratio) {
      const price = roundMoney((currentPrice ?? 0) * (1 + ratio), currency);
      setPriceText(formatInput(price));
      setDirection(undefined);
    },
  };
}
