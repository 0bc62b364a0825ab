import {StyleSheet, View} from 'react-native';

import {type ColorName, RADIUS, SPACING, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export type Tone = 'primary' | 'gain' | 'loss' | 'neutral';

export const TONE_COLORS: Record<Tone, {text: ColorName; fill: ColorName}> = {
  primary: {text: 'primary', fill: 'primaryTint'},
  gain: {text: 'gain', fill: 'gainTint'},
  loss: {text: 'loss', fill: 'lossTint'},
  neutral: {text: 'secondary', fill: 'input'},
};

export function getSignTone(value: number | undefined): Tone {
  if (!value) {
    return 'neutral';
  }
  return value > 0 ? 'gain' : 'loss';
}

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  testID?: string;
}

export function Tag({label, tone, icon, testID}: TagProps) {
  const colors = useColors();
  const {text, fill} = TONE_COLORS[tone];

  return (
    <View style={[styles.tag, {backgroundColor: colors[fill]}]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={text}
        numberOfLines={1}
        testID={testID}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
});
