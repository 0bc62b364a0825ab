import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AmountText, getSignColor} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Tag, type Tone} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/FormatterContext';
import {
  type Sentiment,
  SENTIMENT_THRESHOLD,
  type SentimentLabel,
} from '../../domain/indicators/sentiment';
import {GOLD_SYMBOL} from '../../domain/quote';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {defineStyles, MIN_TOUCH_TARGET, SPACING} from '../../theme';
import {useUnitFactor} from './useDisplayQuote';

const TAG_PROPS: Record<SentimentLabel, {tone: Tone; icon: IconName}> = {
  bullish: {tone: 'gain', icon: 'trending-up'},
  bearish: {tone: 'loss', icon: 'trending-down'},
  neutral: {tone: 'neutral', icon: 'trending-neutral'},
};

interface SentimentBadgeProps {
  sentiment: Sentiment;
  headlineCount: number;
}

/** The badge, and the sheet that shows the three terms behind it. */
export function SentimentBadge({
  sentiment,
  headlineCount,
}: SentimentBadgeProps) {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const {formatNumber, formatPercent} = useFormatter();
  const formatMoney = useMoneyFormatter();
  const unitFactor = useUnitFactor(GOLD_SYMBOL);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`sentiment.${sentiment.label}`);
  const tag = <Tag label={label} {...TAG_PROPS[sentiment.label]} />;

  function formatScore(score: number): string {
    return formatNumber(score, {sign: 'always'});
  }

  function renderTerm(
    term: keyof Sentiment['terms'],
    icon: IconName,
    detail: string,
  ) {
    return (
      <ListRow
        title={t(`sentiment.${term}`)}
        titleWeight="medium"
        subtitle={detail}
        leading={<IconBadge name={icon} size={36} />}
        trailing={
          <AmountText color={getSignColor(sentiment.terms[term])}>
            {formatScore(sentiment.terms[term])}
          </AmountText>
        }
      />
    );
  }

  return (
    <>
      <Touchable
        label={t('sentiment.button', {label})}
        onPress={() => setIsOpen(true)}
        style={styles.target}>
        {tag}
      </Touchable>
      {isOpen && (
        <Sheet title={t('sentiment.title')} onClose={() => setIsOpen(false)}>
          <CardList style={styles.terms}>
            {renderTerm(
              'momentum',
              'speedometer',
              t('sentiment.momentumDetail', {
                percent: formatPercent(sentiment.fiveDayReturn, {
                  sign: 'always',
                }),
              }),
            )}
            {renderTerm(
              'trend',
              'chart-timeline-variant',
              t(
                sentiment.terms.trend > 0
                  ? 'sentiment.trendAbove'
                  : 'sentiment.trendBelow',
                {price: formatMoney(sentiment.shortAverage * unitFactor)},
              ),
            )}
            {renderTerm(
              'news',
              'newspaper-variant-outline',
              t('sentiment.newsDetail', {count: headlineCount}),
            )}
            <ListRow
              title={t('sentiment.score')}
              titleWeight="semibold"
              trailing={
                <View style={styles.score}>
                  {tag}
                  <AmountText variant="heading" weight="bold">
                    {formatScore(sentiment.score)}
                  </AmountText>
                </View>
              }
            />
          </CardList>
          <AppText variant="label" color="secondary">
            {t('sentiment.explanation', {
              upper: formatScore(SENTIMENT_THRESHOLD),
              lower: formatScore(-SENTIMENT_THRESHOLD),
            })}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  target: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  terms: {
    marginBottom: SPACING.lg,
    backgroundColor: colors.inset,
    boxShadow: [],
  },
  score: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
}));
