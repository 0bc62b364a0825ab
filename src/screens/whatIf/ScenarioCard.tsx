import {useField} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {DateField} from '../../components/fields/DateField';
import {FieldRow} from '../../components/fields/FieldRow';
import {TextField} from '../../components/fields/TextField';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {IsoDate} from '../../domain/calendarDate';
import {PURCHASE_MODES, type PurchaseMode} from '../../domain/whatIf/schedule';
import {useAppSelector} from '../../hooks/storeHooks';
import {useToday} from '../../hooks/useClock';
import {selectCurrency} from '../../store/settingsSlice';
import {SPACING} from '../../theme';
import {subtractYears} from './formValues';

const SHORTCUT_YEARS = [1, 5, 10, 20];

export function ScenarioCard() {
  const {t} = useTranslation('whatIf');
  const currency = useAppSelector(selectCurrency);
  const today = useToday();
  // The default parser would turn empty text into undefined.
  const amount = useField<string>('amountText', {parse: text => text});
  const startDate = useField<IsoDate>('startDate');
  const mode = useField<PurchaseMode>('mode').input;

  return (
    <Card style={styles.card}>
      <FieldRow>
        <TextField
          label={t(`amountLabels.${mode.value}`)}
          isNumeric
          suffix={currency}
          value={amount.input.value}
          onChangeText={amount.input.onChange}
          errorMessage={amount.meta.error}
        />
        <DateField
          label={t(`dateLabels.${mode.value}`)}
          value={startDate.input.value}
          onChange={startDate.input.onChange}
          errorMessage={startDate.meta.error}
        />
      </FieldRow>
      <ChipGroup
        label={t('shortcuts')}
        choices={SHORTCUT_YEARS.map(years => ({
          value: subtractYears(today, years),
          label: t('shortcut', {years}),
        }))}
        value={startDate.input.value}
        onChange={startDate.input.onChange}
        style={styles.shortcuts}
      />
      <SegmentedControl
        label={t('mode')}
        segments={PURCHASE_MODES.map(value => ({
          value,
          label: t(`modes.${value}`),
        }))}
        value={mode.value}
        onChange={mode.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.md},
  shortcuts: {marginTop: SPACING.xs},
});
