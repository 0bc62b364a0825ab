import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../context/FormatterContext';
import type {AssetError} from './useAssetOutcomes';

/** Returns a function that says why an asset has no result. */
export function useErrorDescription(): (error: AssetError) => string {
  const {t} = useTranslation('whatIf');
  const {formatTradingDay} = useFormatter();

  return error =>
    'boundaryDay' in error
      ? t(`reasons.${error.reason}`, {
          date: formatTradingDay(error.boundaryDay),
        })
      : t(`reasons.${error.reason}`);
}
