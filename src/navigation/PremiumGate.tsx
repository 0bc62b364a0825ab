import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import {ScreenScrollView} from '../components/ScreenScrollView';
import {Skeleton} from '../components/Skeleton';
import {useAppSelector} from '../hooks/storeHooks';
import {selectAccess} from '../store/entitlement/entitlementSlice';
import {SPACING} from '../theme';
import type {TabRoutes} from './routes';

interface PremiumGateProps {
  /** The gated tab. Undefined for a stack screen. */
  tab?: keyof TabRoutes;
  /** Keeps an open form mounted when premium ends, so that no input is lost. */
  isForm?: boolean;
  children: ReactNode;
}

/** Renders a premium screen, or a locked screen in its place. */
export function PremiumGate({tab, isForm, children}: PremiumGateProps) {
  const {t} = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const access = useAppSelector(selectAccess);
  const [initialAccess] = useState(access);

  if (access === 'premium' || (isForm && initialAccess === 'premium')) {
    return children;
  }
  return (
    <Screen
      kind={tab ? 'tab' : 'detail'}
      title={tab ? t(`common:tabs.${tab}`) : t('brand')}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {access === 'unknown' ? (
          <>
            <Skeleton height={160} />
            <Skeleton height={240} />
          </>
        ) : (
          <EmptyState
            icon="lock"
            title={t('locked.title')}
            message={t('locked.message')}>
            <Button
              label={t('locked.seePlans')}
              onPress={() => navigation.navigate('Paywall')}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
});
