import {type StyleProp, View, type ViewStyle} from 'react-native';

import {defineStyles, MIN_TOUCH_TARGET, RADIUS} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface Choice<T> {
  value: T;
  label: string;
}

interface ChipGroupProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

/** A row of short, mutually exclusive choices, such as chart ranges. */
export function ChipGroup<T extends string | number>({
  label,
  choices,
  value,
  onChange,
  style,
}: ChipGroupProps<T>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText
                variant="label"
                weight="semibold"
                color={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}>
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  group: {flexDirection: 'row'},
  target: {flexGrow: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center'},
  chip: {
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selected: {backgroundColor: colors.primaryTint},
}));
