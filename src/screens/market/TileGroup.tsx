import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import type {Choice} from '../../components/ChipGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';
import {defineStyles, RADIUS, SPACING} from '../../theme';

interface TileGroupProps<T> {
  title: string;
  columnCount: number;
  choices: Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A titled grid of mutually exclusive choices. */
export function TileGroup<T extends string>({
  title,
  columnCount,
  choices,
  value,
  onChange,
}: TileGroupProps<T>) {
  const styles = useStyles();

  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              label={choice.label}
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[
                styles.cell,
                {width: `${Math.floor(1e4 / columnCount) / 100}%`},
              ]}>
              <View style={[styles.tile, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  weight="semibold"
                  color={isSelected ? 'primary' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit>
                  {choice.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = defineStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs},
  cell: {padding: SPACING.xs},
  tile: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.input,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
  selected: {
    borderColor: colors.chartLine,
    backgroundColor: colors.primaryTint,
  },
}));
