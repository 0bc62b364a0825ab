import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../context/ServicesContext';
import {useAppSelector} from '../hooks/storeHooks';
import {selectAccess} from '../store/entitlement/entitlementSlice';
import {defineStyles, RADIUS, SPACING, useColors} from '../theme';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';
import {Skeleton} from './Skeleton';
import {Touchable} from './Touchable';

const CARD_HEIGHT = 104;

interface LockedCardProps {
  title: string;
  message: string;
}

/** Stands in for a premium card, and opens the Paywall. */
export function LockedCard({title, message}: LockedCardProps) {
  const {t} = useTranslation('premium');
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const {Gradient} = useServices().views;
  const access = useAppSelector(selectAccess);

  if (access === 'unknown') {
    return <Skeleton height={CARD_HEIGHT} style={styles.skeleton} />;
  }
  return (
    <Touchable
      label={`${t('unlock')} ${title}`}
      accessibilityHint={message}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}>
      <Gradient
        colors={[colors.surface, colors.primaryTint]}
        direction="horizontal"
        style={styles.gradient}>
        <AppText variant="label" weight="semibold" color="secondary">
          {title}
        </AppText>
        <View style={styles.row}>
          <IconBadge name="lock" />
          <AppText variant="label" color="secondary" style={styles.message}>
            {message}
          </AppText>
          <View style={styles.action}>
            <AppText variant="label" weight="semibold" color="onButton">
              {t('unlock')}
            </AppText>
          </View>
        </View>
      </Gradient>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  skeleton: {borderRadius: RADIUS.card},
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  gradient: {
    minHeight: CARD_HEIGHT,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  message: {flex: 1},
  action: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md - 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.button,
  },
}));
