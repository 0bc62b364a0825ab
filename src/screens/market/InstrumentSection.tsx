import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, CardList} from '../../components/Card';
import {LoadError} from '../../components/LoadError';
import {LockedCard} from '../../components/LockedCard';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {useIsPremium} from '../../hooks/useIsPremium';
import {useInstruments} from '../../hooks/useMarketData';
import {SPACING} from '../../theme';
import {InstrumentRow} from './InstrumentRow';

const SKELETON_ROWS = [0, 1, 2];

interface InstrumentSectionProps {
  kind: 'etf' | 'future' | 'miner';
}

export function InstrumentSection({kind}: InstrumentSectionProps) {
  const {t} = useTranslation('market');
  const isPremium = useIsPremium();
  const {status, data} = useInstruments();
  const title = t(`instruments.${kind}`);

  if (kind !== 'etf' && !isPremium) {
    return (
      <View style={styles.locked}>
        <LockedCard title={title} message={t(`instruments.${kind}Locked`)} />
      </View>
    );
  }
  return (
    <View>
      <SectionHeader title={title} />
      {status === 'error' ? (
        <Card>
          <LoadError isCompact title={t('instruments.unavailable')} />
        </Card>
      ) : (
        <CardList>
          {data
            ?.filter(instrument => instrument.kind === kind)
            .map(instrument => (
              <InstrumentRow key={instrument.symbol} instrument={instrument} />
            )) ??
            SKELETON_ROWS.map(row => (
              <View key={row} style={styles.skeletonRow}>
                <Skeleton width={132} height={36} />
                <Skeleton width={72} height={36} />
              </View>
            ))}
        </CardList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  locked: {marginTop: SPACING.md},
  skeletonRow: {
    height: 62,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});
