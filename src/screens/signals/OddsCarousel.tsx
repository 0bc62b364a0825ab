import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Button} from '../../components/Button';
import {SectionHeader} from '../../components/SectionHeader';
import {useOdds} from '../../hooks/useMarketData';
import {MAX_FONT_SCALE, SPACING, TEXT_VARIANTS} from '../../theme';
import {OddsCard} from './OddsCard';
import {OddsPlaceholder} from './OddsPlaceholder';

const CARD_WIDTH = 256;
const TWO_LINE_CARD_HEIGHT = 148;

/** A question of this many characters or fewer fits on two lines. */
const TWO_LINE_LENGTH = 54;

export function OddsCarousel() {
  const {t} = useTranslation('signals');
  const navigation = useNavigation();
  const {status, data = []} = useOdds();
  const scale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    MAX_FONT_SCALE,
  );
  const lineCount = data.some(({question}) => question.length > TWO_LINE_LENGTH)
    ? 3
    : 2;
  const height =
    TWO_LINE_CARD_HEIGHT + (lineCount - 2) * TEXT_VARIANTS.label.lineHeight;
  const size = {
    width: CARD_WIDTH * Math.min(scale, 1.2),
    height: height * scale,
  };
  const hasOdds = data.length > 0;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('odds.title')}
        trailing={
          hasOdds && (
            <Button
              variant="link"
              label={t('odds.seeAll')}
              onPress={() => navigation.navigate('Odds')}
            />
          )
        }
      />
      {hasOdds ? (
        <View style={[styles.carousel, {height: size.height + SPACING.xs}]}>
          <FlashList
            horizontal
            data={data}
            keyExtractor={odds => odds.id}
            renderItem={({item}) => (
              <OddsCard
                odds={item}
                questionLineCount={lineCount}
                style={[styles.card, size]}
              />
            )}
            contentContainerStyle={styles.content}
            showsHorizontalScrollIndicator={false}
            snapToInterval={size.width + SPACING.md}
            decelerationRate="fast"
          />
        </View>
      ) : (
        <OddsPlaceholder status={status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: -SPACING.sm},
  carousel: {marginHorizontal: -SPACING.lg},
  content: {paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
  card: {marginRight: SPACING.md, paddingVertical: 14, gap: 6},
});
