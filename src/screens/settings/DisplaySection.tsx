import {useTranslation} from 'react-i18next';

import {CardList} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {CURRENCY_CODES} from '../../domain/currency';
import {PRICE_UNITS} from '../../domain/units';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {
  APPEARANCES,
  CHART_STYLES,
  selectSettings,
  settingsChanged,
} from '../../store/settingsSlice';
import {OptionRow} from './OptionRow';

export function DisplaySection() {
  const {t} = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <>
      <SectionHeader title={t('display')} />
      <CardList>
        <OptionRow
          icon="cash-multiple"
          title={t('currency')}
          options={CURRENCY_CODES.map(value => ({
            value,
            label: value,
            detail: t(`common:currencies.${value}`),
          }))}
          value={settings.currency}
          onSelect={currency => dispatch(settingsChanged({currency}))}
        />
        <OptionRow
          icon="weight-gram"
          title={t('priceUnit')}
          options={PRICE_UNITS.map(value => ({
            value,
            label: t(`common:priceUnits.${value}.name`),
          }))}
          value={settings.priceUnit}
          onSelect={priceUnit => dispatch(settingsChanged({priceUnit}))}
        />
        <OptionRow
          icon="chart-line-variant"
          title={t('chartStyle')}
          options={CHART_STYLES.map(value => ({
            value,
            label: t(`chartStyles.${value}`),
          }))}
          value={settings.chartStyle}
          onSelect={chartStyle => dispatch(settingsChanged({chartStyle}))}
        />
        <OptionRow
          icon="theme-light-dark"
          title={t('appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`appearances.${value}`),
          }))}
          value={settings.appearance}
          onSelect={appearance => dispatch(settingsChanged({appearance}))}
        />
      </CardList>
    </>
  );
}
