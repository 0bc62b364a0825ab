import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {CardList} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import type {StackScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme';

const TOPIC_SECTIONS = {
  privacy: ['onDevice', 'requests', 'purchases', 'articles', 'deletion'],
  terms: [
    'advice',
    'subscriptions',
    'trials',
    'lifetime',
    'premiumEnd',
    'alerts',
    'licence',
  ],
  dataSources: [
    'prices',
    'exchangeRates',
    'realRate',
    'news',
    'odds',
    'artwork',
  ],
} as const;

export function InformationScreen({route}: StackScreenProps<'Information'>) {
  const {t} = useTranslation('settings');
  const {topic} = route.params;

  return (
    <Screen kind="detail" title={t(`topics.${topic}`)}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText color="secondary">{t(`introductions.${topic}`)}</AppText>
        <CardList>
          {TOPIC_SECTIONS[topic].map(name => (
            <View key={name} style={styles.section}>
              <AppText role="heading" weight="semibold">
                {t(`sections.${name}.title`)}
              </AppText>
              <AppText variant="label" color="secondary">
                {t(`sections.${name}.text`)}
              </AppText>
            </View>
          ))}
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
  section: {gap: SPACING.xs, padding: SPACING.lg},
});
