import {Fragment} from 'react';
import {View} from 'react-native';

import {defineStyles, RADIUS, SPACING} from '../theme';
import {AppText} from './AppText';
import type {Choice} from './ChipGroup';
import {Icon} from './Icon';
import {SectionHeader} from './SectionHeader';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

export interface Option<T> extends Choice<T> {
  detail?: string;
  /** Consecutive options with the same group appear under that title. */
  group?: string;
}

interface OptionSheetProps<T> {
  title: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onSelect: (value: T) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function OptionSheet<T extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<T>) {
  const styles = useStyles();

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Fragment key={option.value}>
              {option.group !== undefined &&
                option.group !== options[index - 1]?.group && (
                  <SectionHeader title={option.group} />
                )}
              <Touchable
                role="radio"
                label={option.label}
                accessibilityHint={option.detail}
                aria-checked={isSelected}
                onPress={() => {
                  onSelect(option.value);
                  onClose();
                }}
                style={[styles.option, isSelected && styles.selected]}>
                <AppText
                  weight={isSelected ? 'semibold' : 'regular'}
                  color={isSelected ? 'primary' : 'text'}
                  style={styles.label}>
                  {option.label}
                </AppText>
                <AppText variant="label" color="secondary">
                  {option.detail}
                </AppText>
                <View style={styles.check}>
                  {isSelected && (
                    <Icon name="check" size={20} color="primary" />
                  )}
                </View>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = defineStyles(colors => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selected: {backgroundColor: colors.primaryTint},
  label: {flex: 1},
  check: {width: 20},
}));
