import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useIsPremium} from '../../hooks/useIsPremium';
import type {StackScreenProps} from '../../navigation/routes';
import {toastShown} from '../../store/toastSlice';
import {defineStyles, SPACING, useColors} from '../../theme';
import {PaywallFooter} from './PaywallFooter';
import {PlanPicker, PlanPickerSkeleton} from './PlanPicker';
import {PremiumFeatures} from './PremiumFeatures';
import {type Paywall, usePaywall} from './usePaywall';

/** Below this safe-area height, the features would push the plans out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 690;

interface PlansSectionProps {
  paywall: Paywall;
}

function PlansSection({paywall}: PlansSectionProps) {
  const {t} = useTranslation(['premium', 'common']);
  const styles = useStyles();
  const {plans, selectedPlan} = paywall;

  if (!plans) {
    return <PlanPickerSkeleton />;
  }
  if (!selectedPlan) {
    return (
      <Card style={styles.unavailable}>
        <EmptyState
          isCompact
          icon="store-alert-outline"
          title={t('unavailable.title')}
          message={t('unavailable.message')}>
          <Button
            isCompact
            variant="secondary"
            label={t('common:retry')}
            onPress={paywall.loadPlans}
          />
        </EmptyState>
      </Card>
    );
  }
  return (
    <PlanPicker
      plans={plans}
      selectedId={selectedPlan.id}
      isDisabled={paywall.runningRequest !== undefined}
      onSelect={paywall.selectPlan}
    />
  );
}

export function PaywallScreen({
  navigation,
  route,
}: StackScreenProps<'Paywall'>) {
  const {t} = useTranslation(['premium', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const {top, bottom} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const dispatch = useAppDispatch();
  const {haptics, views} = useServices();
  const paywall = usePaywall();
  const isPremium = useIsPremium();
  const destination = route.params?.destination;
  const isShort = height - top - bottom < MIN_FULL_LAYOUT_HEIGHT;

  // Follows the entitlement, so a pending purchase that completes also continues.
  useFocusEffect(
    useCallback(() => {
      if (!isPremium) {
        return;
      }
      haptics.playEffect('success');
      dispatch(toastShown({tone: 'success', message: t('outcomes.purchased')}));
      if (destination) {
        navigation.popTo('Tabs', {screen: destination});
      } else {
        navigation.goBack();
      }
    }, [destination, dispatch, haptics, isPremium, navigation, t]),
  );

  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <views.Gradient
        colors={[colors.primaryTint, colors.background]}
        direction="vertical"
        style={styles.backdrop}
      />
      <View style={styles.header}>
        <AppText
          variant="caption"
          weight="semibold"
          color="primary"
          style={styles.brand}>
          {t('brand')}
        </AppText>
        <IconButton
          icon="close"
          label={t('common:close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.2}
          style={!isShort && styles.headline}>
          {t('headline')}
        </AppText>
        {!isShort && <PremiumFeatures />}
        <PlansSection paywall={paywall} />
        {isShort && <PremiumFeatures />}
      </ScrollView>
      <PaywallFooter paywall={paywall} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, height: '50%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  brand: {flex: 1, textTransform: 'uppercase', letterSpacing: 0.8},
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  headline: {fontSize: 36, lineHeight: 42, letterSpacing: -0.8},
  unavailable: {padding: 0},
}));
