import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Tag} from '../../components/Tag';
import {useFormatter} from '../../context/FormatterContext';
import type {HoldingInput} from '../../domain/portfolio/schema';
import {UNITS} from '../../domain/units';
import {SPACING} from '../../theme';

const SAMPLE_SIZE = 20;

interface HoldingRowProps {
  holding: HoldingInput;
}

function HoldingRow({holding}: HoldingRowProps) {
  const {t} = useTranslation(['transfer', 'common']);
  const {formatDate, formatMoney, formatQuantity} = useFormatter();
  const {unitType, karat, note} = holding;
  const quantity = formatQuantity(holding.quantity);
  const unit = t(`common:units.${unitType}.short`);
  const details = [
    t('common:karat', {karat}),
    formatDate(holding.purchasedAt),
  ].join(' · ');

  return (
    <ListRow
      title={
        UNITS[unitType].kind === 'weight'
          ? `${quantity} ${unit}`
          : `${quantity} × ${t(`common:units.${unitType}.name`)}`
      }
      titleWeight="semibold"
      subtitle={note ? `${details}\n${note}` : details}
      trailing={
        holding.isGift ? (
          <Tag label={t('sample.gift')} tone="primary" />
        ) : (
          <View style={styles.price}>
            <AmountText maxWidthRatio={0.35}>
              {formatMoney(holding.pricePerUnit, holding.currency)}
            </AmountText>
            <AppText variant="caption" color="secondary">
              {t('sample.perUnit', {unit})}
            </AppText>
          </View>
        )
      }
    />
  );
}

interface HoldingSampleProps {
  holdings: readonly HoldingInput[];
}

/** The first holdings of a file, as the app has read them. */
export function HoldingSample({holdings}: HoldingSampleProps) {
  const {t} = useTranslation('transfer');
  const hiddenCount = holdings.length - SAMPLE_SIZE;
  return (
    <CardList>
      {holdings.slice(0, SAMPLE_SIZE).map((holding, index) => (
        <HoldingRow key={index} holding={holding} />
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="label"
          color="secondary"
          align="center"
          style={styles.more}>
          {t('sample.more', {count: hiddenCount})}
        </AppText>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  price: {alignItems: 'flex-end'},
  more: {padding: SPACING.md},
});
