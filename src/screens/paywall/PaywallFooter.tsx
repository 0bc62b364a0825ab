import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../components/Tag';
import {SPACING} from '../../theme';
import {getPlanTexts} from './planTexts';
import type {Paywall, StoreOutcome} from './usePaywall';

const OUTCOME_STYLES: Record<StoreOutcome, {icon: IconName; tone: Tone}> = {
  purchased: {icon: 'check-circle-outline', tone: 'gain'},
  restored: {icon: 'check-circle-outline', tone: 'gain'},
  pending: {icon: 'clock-outline', tone: 'primary'},
  cancelled: {icon: 'information-outline', tone: 'neutral'},
  nothingToRestore: {icon: 'information-outline', tone: 'neutral'},
  purchaseFailed: {icon: 'alert-circle-outline', tone: 'loss'},
  restoreFailed: {icon: 'alert-circle-outline', tone: 'loss'},
};

interface PaywallFooterProps {
  paywall: Paywall;
}

export function PaywallFooter({paywall}: PaywallFooterProps) {
  const {t} = useTranslation('premium');
  const navigation = useNavigation();
  const {selectedPlan, runningRequest, outcome} = paywall;
  const texts = selectedPlan && getPlanTexts(selectedPlan, t);

  return (
    <View style={styles.footer}>
      {outcome && (
        <Banner
          {...OUTCOME_STYLES[outcome]}
          message={t(`outcomes.${outcome}`)}
          style={styles.banner}
        />
      )}
      <Button
        label={texts?.action ?? t('purchase')}
        isDisabled={!texts || runningRequest === 'restore'}
        isBusy={runningRequest === 'purchase'}
        onPress={paywall.startPurchase}
      />
      <AppText
        variant="caption"
        color="secondary"
        align="center"
        style={styles.terms}>
        {texts?.terms}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('restore')}
          isDisabled={runningRequest === 'purchase'}
          isBusy={runningRequest === 'restore'}
          onPress={paywall.startRestore}
        />
        {(['terms', 'privacy'] as const).map(topic => (
          <Button
            key={topic}
            variant="link"
            label={t(topic)}
            onPress={() => navigation.navigate('Information', {topic})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
  banner: {marginBottom: SPACING.sm},
  terms: {minHeight: SPACING.lg, marginTop: SPACING.sm},
  links: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl},
});
