import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import {FieldRow} from '../../components/fields/FieldRow';
import {TextField} from '../../components/fields/TextField';
import {Icon} from '../../components/Icon';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Touchable} from '../../components/Touchable';
import {ADJUSTMENT_KINDS, type Appraisal} from '../../domain/calculator';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {
  pricingTermsChanged,
  selectPricingTerms,
} from '../../store/calculatorSlice';
import {SPACING} from '../../theme';
import {Breakdown} from './Breakdown';
import type {PercentageField} from './usePercentageFields';

interface AdjustCardProps {
  fields: PercentageField[];
  appraisal: Appraisal | undefined;
}

/** The jeweler's percentages. Their breakdown stays visible when it is collapsed. */
export function AdjustCard({fields, appraisal}: AdjustCardProps) {
  const {t} = useTranslation('calculator');
  const dispatch = useAppDispatch();
  const kind = useAppSelector(selectPricingTerms).adjustmentKind;
  const [isExpanded, setIsExpanded] = useState(false);
  const kindLabel = t(`adjust.kinds.${kind}`);

  return (
    <CardList>
      <Touchable
        label={`${t('adjust.title')}, ${kindLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}>
        <Icon name="tune-variant" size={20} />
        <AppText weight="medium" style={styles.title}>
          {t('adjust.title')}
        </AppText>
        <AppText
          variant="label"
          color={kind === 'off' ? 'secondary' : 'primary'}>
          {kindLabel}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && (
        <View style={styles.form}>
          <SegmentedControl
            label={t('adjust.kind')}
            segments={ADJUSTMENT_KINDS.map(value => ({
              value,
              label: t(`adjust.kinds.${value}`),
            }))}
            value={kind}
            onChange={adjustmentKind =>
              dispatch(pricingTermsChanged({adjustmentKind}))
            }
          />
          {fields.length > 0 && (
            <FieldRow>
              {fields.map(({name, text, errorMessage, changeText}) => (
                <TextField
                  key={name}
                  label={t(`adjust.percentages.${name}`)}
                  isNumeric
                  placeholder="0"
                  suffix="%"
                  value={text}
                  onChangeText={changeText}
                  errorMessage={errorMessage}
                />
              ))}
            </FieldRow>
          )}
          <AppText variant="caption" color="secondary">
            {t(`adjust.hints.${kind}`)}
          </AppText>
        </View>
      )}
      {kind !== 'off' && appraisal && <Breakdown appraisal={appraisal} />}
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  title: {flex: 1},
  form: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
