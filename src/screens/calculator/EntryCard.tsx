import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {FieldRow} from '../../components/fields/FieldRow';
import {SelectField} from '../../components/fields/SelectField';
import {TextField} from '../../components/fields/TextField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFormatter} from '../../context/FormatterContext';
import {CALCULATOR_MODES} from '../../domain/calculator';
import {UNITS, WEIGHT_UNITS} from '../../domain/units';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {
  pricingTermsChanged,
  selectPricingTerms,
} from '../../store/calculatorSlice';
import {selectCurrency} from '../../store/settingsSlice';
import {SPACING} from '../../theme';
import {KaratPicker} from './KaratPicker';
import type {Calculation} from './useCalculation';

interface EntryCardProps {
  calculation: Calculation;
}

export function EntryCard({calculation}: EntryCardProps) {
  const {mode, text, errorMessage, changeMode, changeText} = calculation;
  const {t} = useTranslation(['calculator', 'common']);
  const {formatQuantity} = useFormatter();
  const dispatch = useAppDispatch();
  const terms = useAppSelector(selectPricingTerms);
  const currency = useAppSelector(selectCurrency);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('mode')}
        segments={CALCULATOR_MODES.map(value => ({
          value,
          label: t(`modes.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
        style={styles.modes}
      />
      <FieldRow>
        <TextField
          label={t(`inputLabels.${mode}`)}
          isNumeric
          placeholder="0"
          suffix={mode === 'valueToWeight' ? currency : undefined}
          value={text}
          onChangeText={changeText}
          onBlur={calculation.finishTyping}
          errorMessage={errorMessage}
        />
        <SelectField
          label={t('unit')}
          options={WEIGHT_UNITS.map(value => ({
            value,
            label: t(`common:units.${value}.name`),
            detail: t('unitGrams', {
              grams: formatQuantity(UNITS[value].gramsPerUnit, 4),
            }),
          }))}
          value={terms.unitType}
          onChange={unitType => dispatch(pricingTermsChanged({unitType}))}
        />
      </FieldRow>
      <KaratPicker
        value={terms.karat}
        onChange={karat => dispatch(pricingTermsChanged({karat}))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingVertical: SPACING.md},
  modes: {marginBottom: -SPACING.xs},
});
