import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {memo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {LoadError} from '../../components/LoadError';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {
  CONTENT_PADDING,
  useRefreshControl,
} from '../../components/ScreenScrollView';
import {usePriceStatus} from '../../hooks/useMarketData';
import {CompactSpot} from './CompactSpot';
import {DisplayPicker} from './DisplayPicker';
import {InstrumentSection} from './InstrumentSection';
import {PulseCard} from './PulseCard';
import {RatiosSection} from './RatiosSection';
import {useRotateToFullscreen} from './rotation';
import {SeasonalityCard} from './SeasonalityCard';
import {SpotChartSection} from './SpotChartSection';
import {SpotSummary} from './SpotSummary';

/** The scroll offset at which the large price is out of view. */
const COMPACT_HEADER_OFFSET = 72;

const MarketContent = memo(function MarketContentView() {
  const {t} = useTranslation('market');
  if (usePriceStatus() === 'error') {
    return <LoadError title={t('priceUnavailable')} />;
  }
  return (
    <>
      <SpotSummary />
      <PulseCard />
      <SpotChartSection />
      <InstrumentSection kind="etf" />
      <RatiosSection />
      <SeasonalityCard />
      <InstrumentSection kind="future" />
      <InstrumentSection kind="miner" />
    </>
  );
});

export function MarketScreen() {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(scrollViewRef);
  useRotateToFullscreen();

  return (
    <Screen
      kind="tab"
      title={t('title')}
      actions={
        <>
          <IconButton
            icon="bell-outline"
            label={t('alerts')}
            onPress={() => navigation.navigate('Alerts')}
          />
          {isScrolled ? <CompactSpot /> : <DisplayPicker />}
        </>
      }>
      <OfflineBanner />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        scrollEventThrottle={50}
        onScroll={event =>
          setIsScrolled(
            event.nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET,
          )
        }>
        <MarketContent />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, ...CONTENT_PADDING},
});
