import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {Touchable} from '../../components/Touchable';
import {getMeltValue} from '../../domain/calculator';
import {getFinenessLabel, KARATS} from '../../domain/karat';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {usePriceStatus, useSpotPrice} from '../../hooks/useMarketData';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {
  pricingTermsChanged,
  selectPricingTerms,
} from '../../store/calculatorSlice';
import {defineStyles, MIN_TOUCH_TARGET, SPACING} from '../../theme';

/** Memoized, so that typing does not render its 16 rows. */
export const KaratTable = memo(function KaratTableView() {
  const {t} = useTranslation(['calculator', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const unitType = useAppSelector(state => selectPricingTerms(state).unitType);
  const selectedKarat = useAppSelector(
    state => selectPricingTerms(state).karat,
  );
  const formatMoney = useMoneyFormatter();
  const spotPrice = useSpotPrice();
  const isLoading = usePriceStatus() === 'loading';

  return (
    <View role="radiogroup" aria-label={t('table.title')}>
      <SectionHeader
        title={t('table.title')}
        trailing={
          <AppText variant="caption" weight="semibold" color="secondary">
            {t('table.priceColumn', {
              unit: t(`common:units.${unitType}.short`),
            })}
          </AppText>
        }
      />
      <CardList>
        {KARATS.map(karat => {
          const isSelected = karat === selectedKarat;
          const fineness = getFinenessLabel(karat);
          const price = formatMoney(
            spotPrice && getMeltValue(1, unitType, karat, spotPrice),
          );
          return (
            <Touchable
              key={karat}
              role="radio"
              label={t('table.row', {karat, fineness, price})}
              aria-checked={isSelected}
              onPress={() => dispatch(pricingTermsChanged({karat}))}
              style={[styles.row, isSelected && styles.selected]}>
              <AppText
                weight="semibold"
                color={isSelected ? 'primary' : 'text'}
                style={styles.karat}>
                {t('common:karat', {karat})}
              </AppText>
              <AppText
                variant="label"
                color="secondary"
                style={styles.fineness}>
                {fineness}
              </AppText>
              {isLoading ? (
                <Skeleton width={64} height={16} />
              ) : (
                <AmountText variant="label" maxWidthRatio={0.45}>
                  {price}
                </AmountText>
              )}
            </Touchable>
          );
        })}
      </CardList>
    </View>
  );
});

const useStyles = defineStyles(colors => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  selected: {backgroundColor: colors.primaryTint},
  karat: {minWidth: 40},
  fineness: {flex: 1, fontVariant: ['tabular-nums']},
}));
