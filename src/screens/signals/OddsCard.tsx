import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {MarketOdds} from '../../api/types';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ChangeLabel} from '../../components/ChangeLabel';
import {ProgressBar} from '../../components/ProgressBar';
import {Tag} from '../../components/Tag';
import {useFormatter} from '../../context/FormatterContext';
import {SPACING} from '../../theme';

interface OddsCardProps {
  odds: MarketOdds;
  /** Limits the question, for cards of a fixed size. */
  questionLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function OddsCard({odds, questionLineCount, style}: OddsCardProps) {
  const {theme, question, yesProb, change24h} = odds;
  const {t} = useTranslation('signals');
  const {formatPercent, formatQuantity} = useFormatter();
  // Whole percents would round a probability near either limit to 0% or 100%.
  const decimals = yesProb < 0.01 || yesProb > 0.99 ? 1 : 0;
  const points = Math.round(Math.abs(change24h ?? 0) * 1000) / 10;

  return (
    <Card accessible style={[styles.card, style]}>
      <View style={styles.row}>
        <Tag label={t(`odds.themes.${theme}`)} tone="primary" />
      </View>
      <AppText
        variant="label"
        weight="medium"
        numberOfLines={questionLineCount}
        style={styles.question}>
        {question}
      </AppText>
      <View style={styles.row}>
        <AmountText variant="title" weight="bold">
          {formatPercent(yesProb, {decimals})}
        </AmountText>
        <AppText variant="label" color="secondary" style={styles.answer}>
          {t('odds.yes')}
        </AppText>
        {change24h !== null && (
          <ChangeLabel
            variant="caption"
            change={points && change24h}
            text={t('odds.change', {
              count: points,
              points: formatQuantity(points),
            })}
          />
        )}
      </View>
      <ProgressBar ratio={yesProb} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs},
  question: {flexGrow: 1},
  answer: {flex: 1},
});
