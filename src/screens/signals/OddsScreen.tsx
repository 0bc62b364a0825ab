import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {
  CONTENT_PADDING,
  useRefreshControl,
} from '../../components/ScreenScrollView';
import {useOdds} from '../../hooks/useMarketData';
import {SPACING} from '../../theme';
import {OddsCard} from './OddsCard';
import {OddsPlaceholder} from './OddsPlaceholder';

export function OddsScreen() {
  const {t} = useTranslation('signals');
  const {status, data} = useOdds();

  return (
    <Screen kind="detail" title={t('odds.title')}>
      <OfflineBanner source="signals" />
      <FlashList
        data={data}
        keyExtractor={odds => odds.id}
        renderItem={({item}) => <OddsCard odds={item} style={styles.card} />}
        ListEmptyComponent={<OddsPlaceholder status={status} />}
        ListFooterComponent={
          <AppText
            variant="caption"
            color="secondary"
            style={styles.explanation}>
            {t('odds.explanation')}
          </AppText>
        }
        contentContainerStyle={CONTENT_PADDING}
        refreshControl={useRefreshControl()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md},
  explanation: {marginTop: SPACING.sm},
});
