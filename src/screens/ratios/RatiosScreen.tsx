import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {LockedCard} from '../../components/LockedCard';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useIsPremium} from '../../hooks/useIsPremium';
import type {RatioKind, StackScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme';
import {
  type PriceRatioKind,
  type RatioRange,
  usePriceRatio,
} from './indicatorData';
import {
  IndicatorDetail,
  IndicatorMeaning,
  type RangeProps,
} from './IndicatorDetail';
import {RealRateDetail} from './RealRateDetail';

const RATIO_KINDS: RatioKind[] = ['goldSilver', 'bitcoinGold', 'realRate'];

function PriceRatioDetail({
  kind,
  ...rangeProps
}: RangeProps & {kind: PriceRatioKind}) {
  const {t} = useTranslation('ratios');
  const indicator = usePriceRatio(kind, rangeProps.range);
  return (
    <IndicatorDetail
      kind={kind}
      indicator={indicator}
      caption={`${t(`${kind}.name`)} · ${t(`${kind}.unit`)}`}
      {...rangeProps}
    />
  );
}

export function RatiosScreen({navigation, route}: StackScreenProps<'Ratios'>) {
  const {kind} = route.params;
  const {t} = useTranslation('ratios');
  const isPremium = useIsPremium();
  const [range, setRange] = useState<RatioRange>('5Y');

  function renderDetail() {
    if (kind !== 'realRate') {
      return (
        <PriceRatioDetail kind={kind} range={range} onRangeChange={setRange} />
      );
    }
    return isPremium ? (
      <RealRateDetail range={range} onRangeChange={setRange} />
    ) : (
      <>
        <LockedCard title={t('realRate.name')} message={t('realRate.locked')} />
        <IndicatorMeaning kind={kind} />
      </>
    );
  }

  return (
    <Screen kind="detail" title={t('title')}>
      <OfflineBanner />
      <ScreenScrollView isRefreshable>
        <SegmentedControl
          label={t('title')}
          segments={RATIO_KINDS.map(value => ({
            value,
            label: t(`${value}.shortName`),
          }))}
          value={kind}
          onChange={value => navigation.setParams({kind: value})}
          style={styles.kinds}
        />
        {renderDetail()}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: {marginBottom: SPACING.md},
});
