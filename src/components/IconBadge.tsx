import {View} from 'react-native';

import {defineStyles, RADIUS} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: 'primary' | 'loss';
}

export function IconBadge({name, size = 40, tone = 'primary'}: IconBadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone], {width: size, height: size}]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  primary: {backgroundColor: colors.primaryTint},
  loss: {backgroundColor: colors.lossTint},
}));
