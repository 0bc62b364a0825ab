import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {useFormatter} from '../../context/FormatterContext';
import {toUtcDate} from '../../domain/calendarDate';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectCurrency} from '../../store/settingsSlice';
import type {WhatIfValues} from './formValues';
import type {AssetError} from './useAssetOutcomes';
import {useErrorDescription} from './useErrorDescription';

interface GoldUnavailableProps {
  error: AssetError;
}

/** Replaces all results, because the benchmarks follow gold's schedule. */
export function GoldUnavailable({error}: GoldUnavailableProps) {
  const {t} = useTranslation('whatIf');
  const {formatTradingDay} = useFormatter();
  const form = useForm<WhatIfValues>();
  const currency = useAppSelector(selectCurrency);
  const describeError = useErrorDescription();

  if (error.reason !== 'startsLate') {
    return <LoadError isCompact title={describeError(error)} />;
  }
  const date = formatTradingDay(error.boundaryDay);
  return (
    <EmptyState
      isCompact
      icon="calendar-start-outline"
      title={t('earlyStart.title')}
      message={t('earlyStart.message', {currency, date})}>
      <Button
        isCompact
        label={t('earlyStart.action', {date})}
        onPress={() => form.change('startDate', toUtcDate(error.boundaryDay))}
      />
    </EmptyState>
  );
}
