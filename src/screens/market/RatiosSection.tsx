import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LockedCard} from '../../components/LockedCard';
import {SectionHeader} from '../../components/SectionHeader';
import {useIsPremium} from '../../hooks/useIsPremium';
import {SPACING} from '../../theme';
import {
  type PriceRatioKind,
  usePriceRatio,
  useRealRateIndicator,
} from '../ratios/indicatorData';
import {IndicatorCard} from './IndicatorCard';

function PriceRatioCard({kind}: {kind: PriceRatioKind}) {
  const indicator = usePriceRatio(kind, '1Y');
  return (
    <View style={styles.column}>
      <IndicatorCard kind={kind} indicator={indicator} />
    </View>
  );
}

function RealRateCard() {
  const indicator = useRealRateIndicator('1Y');
  return <IndicatorCard kind="realRate" indicator={indicator} />;
}

export function RatiosSection() {
  const {t} = useTranslation('ratios');
  const isPremium = useIsPremium();

  return (
    <View>
      <SectionHeader title={t('title')} />
      <View style={styles.row}>
        <PriceRatioCard kind="goldSilver" />
        <PriceRatioCard kind="bitcoinGold" />
      </View>
      {isPremium ? (
        <RealRateCard />
      ) : (
        <LockedCard title={t('realRate.name')} message={t('realRate.locked')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.md},
  column: {flex: 1},
});
