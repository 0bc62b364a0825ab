import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/FormatterContext';
import {getAlertPrice, type PriceAlert} from '../../domain/alerts';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectAlertMarket} from '../../store/alerts/alertSelectors';
import {SPACING} from '../../theme';

interface AlertRowProps {
  alert: PriceAlert;
  onPress: () => void;
}

export function AlertRow({alert, onPress}: AlertRowProps) {
  const {t} = useTranslation(['alerts', 'common']);
  const {formatMoney, formatPercent, formatInstant} = useFormatter();
  const price = getAlertPrice(alert, useAppSelector(selectAlertMarket));
  const {direction, targetPrice, lastCrossing, isArmed} = alert;

  const target = formatMoney(targetPrice, alert.currency);
  const description = t(`rule.${direction}`, {
    unit: t(`common:priceUnits.${alert.priceUnit}.short`),
  });
  const distance = price
    ? t('distance', {
        percent: formatPercent(targetPrice / price - 1, {
          decimals: 1,
          sign: 'never',
        }),
      })
    : t('waiting');
  const status = isArmed ? distance : t('reached');
  const crossingText =
    lastCrossing &&
    t('lastReached', {time: formatInstant(lastCrossing.ts, 'monthDayTime')});

  return (
    <Touchable
      label={[target, description, status, crossingText]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('form.editTitle')}
      onPress={onPress}
      style={styles.row}>
      <IconBadge name={direction === 'above' ? 'arrow-up' : 'arrow-down'} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AmountText maxWidthRatio={0.33}>{target}</AmountText>
          <Tag
            label={status}
            tone={isArmed ? 'neutral' : 'primary'}
            icon={isArmed ? undefined : 'bell-ring'}
          />
        </View>
        <AppText variant="caption" color="secondary">
          {description}
        </AppText>
        {crossingText !== null && (
          <AppText variant="caption" color="secondary">
            {crossingText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
