import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '../../services/nativeViews';

// On iOS, the library treats the point (0, 0) as unset and uses (0.5, 0) instead.
const AXES = {
  vertical: {start: {x: 0.5, y: 0}, end: {x: 0.5, y: 1}},
  horizontal: {start: {x: 0, y: 0.5}, end: {x: 1, y: 0.5}},
  diagonal: {start: {x: 0, y: 0.1}, end: {x: 1, y: 0.9}},
};

export function Gradient({colors, direction, style, children}: GradientProps) {
  return (
    <LinearGradient colors={[...colors]} {...AXES[direction]} style={style}>
      {children}
    </LinearGradient>
  );
}
