import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {useAppSelector} from '../hooks/storeHooks';
import {selectAccess} from '../store/entitlement/entitlementSlice';
import {defineStyles, SPACING} from '../theme';
import {isPremiumTab} from './premiumTabs';
import type {TabRoutes} from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Market: 'chart-line',
  Signals: 'newspaper-variant-outline',
  Portfolio: 'gold',
  WhatIf: 'history',
  Calculator: 'scale-balance',
  Settings: 'cog-outline',
};

/** Six labelled tabs; the default bar truncates their labels on small phones. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFree = useAppSelector(selectAccess) === 'free';

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const isLocked = isFree && isPremiumTab(name);
        const title = t(`tabs.${name}`);
        const color = isSelected ? 'primary' : 'secondary';

        function selectTab() {
          if (isLocked) {
            navigation.navigate('Paywall', {destination: name});
            return;
          }
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(name);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={isLocked ? t('tabs.locked', {tab: title}) : title}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}>
            <View>
              <Icon name={TAB_ICONS[name]} color={color} />
              {isLocked && (
                <View style={styles.lock}>
                  <Icon name="lock" size={11} color={color} />
                </View>
              )}
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  lock: {position: 'absolute', top: -3, right: -11},
  label: {fontSize: 10, letterSpacing: -0.1},
}));
