import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {NewsItem} from '../../api/types';
import {AppText} from '../../components/AppText';
import {getSignTone, Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/calendarDate';
import {useClock} from '../../hooks/useClock';
import {SPACING} from '../../theme';
import {PublisherLogo} from './PublisherLogo';

const TONE_NAMES = {'-1': 'negative', '0': 'neutral', '1': 'positive'} as const;

const AGE_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

function useAgeText(publishedAt: number): string {
  const {t} = useTranslation('signals');
  return useClock(now => {
    const age = now - publishedAt;
    const unit = AGE_UNITS.find(([, duration]) => age >= duration);
    return unit
      ? t(`news.age.${unit[0]}`, {value: Math.floor(age / unit[1])})
      : t('news.age.now');
  });
}

interface NewsRowProps {
  item: NewsItem;
}

export function NewsRow({item}: NewsRowProps) {
  const {publisher, headline, url, tone} = item;
  const {t} = useTranslation('signals');
  const navigation = useNavigation();
  const source = `${publisher} · ${useAgeText(item.publishedAt)}`;
  const toneLabel = t(`news.tones.${TONE_NAMES[tone]}`);

  return (
    <Touchable
      role="link"
      label={[headline, source, toneLabel].join(', ')}
      onPress={() => navigation.navigate('Article', {url, publisher})}
      style={styles.row}>
      <PublisherLogo publisher={publisher} logoPath={item.logoUrl} />
      <View style={styles.texts}>
        <AppText weight="medium" numberOfLines={4}>
          {headline}
        </AppText>
        <View style={styles.footer}>
          <AppText variant="caption" color="secondary" style={styles.source}>
            {source}
          </AppText>
          <Tag label={toneLabel} tone={getSignTone(tone)} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  texts: {flex: 1, gap: SPACING.xs, marginTop: -2},
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  source: {flex: 1},
});
