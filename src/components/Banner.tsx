import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {RADIUS, SPACING, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {type Tone, TONE_COLORS} from './Tag';
import {useAnnouncement} from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** A link button or an icon button. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice. Screen readers announce a failure when it appears. */
export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  style,
}: BannerProps) {
  const colors = useColors();
  const {text, fill} = TONE_COLORS[tone];
  const color = tone === 'neutral' ? 'text' : text;
  useAnnouncement(tone === 'loss' ? message : undefined);

  return (
    <View style={[styles.banner, {backgroundColor: colors[fill]}, style]}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        role="alert"
        variant="label"
        weight="medium"
        color={color}
        style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: {flex: 1, paddingVertical: SPACING.sm},
});
