import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../context/ServicesContext';
import {openMarket} from '../../navigation/navigationRef';
import type {PushMessage} from '../../services/PushService';
import {defineStyles, RADIUS, SPACING} from '../../theme';

/**
 * Shows the newest foreground message until it is tapped or dismissed; a timeout
 * could expire while a sheet covers it. Mount it once, above the navigator.
 */
export function PushBanner() {
  const {t} = useTranslation('alerts');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {push, haptics} = useServices();
  const [messages, setMessages] = useState<PushMessage[]>([]);

  useEffect(
    () =>
      push.onMessage(({type, message}) => {
        if (type === 'opened') {
          openMarket();
          return;
        }
        haptics.playEffect('success');
        AccessibilityInfo.announceForAccessibility(message.title);
        setMessages(earlier => [message, ...earlier]);
      }),
    [haptics, push],
  );

  if (messages.length === 0) {
    return null;
  }
  const [{title, body}, ...others] = messages;
  return (
    <View style={[styles.banner, {top: insets.top + SPACING.sm}]}>
      <Touchable
        label={`${title}, ${body}`}
        accessibilityHint={t('banner.hint')}
        onPress={() => {
          setMessages([]);
          openMarket();
        }}
        style={styles.message}>
        <IconBadge name="bell-ring" />
        <View style={styles.texts}>
          <AppText weight="semibold" color="onInverse">
            {title}
          </AppText>
          <AppText variant="label" color="onInverseMuted">
            {body}
          </AppText>
          {others.length > 0 && (
            <AppText variant="caption" weight="medium" color="onInverseMuted">
              {t('banner.more', {count: others.length})}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="onInverseMuted"
        label={t('banner.dismiss')}
        onPress={() => setMessages([])}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
}));
