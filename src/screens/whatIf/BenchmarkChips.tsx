import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {
  BENCHMARK_SYMBOLS,
  type BenchmarkSymbol,
} from '../../domain/whatIf/assets';
import {defineStyles, MIN_TOUCH_TARGET, RADIUS, SPACING} from '../../theme';

interface BenchmarkChipsProps {
  selected: BenchmarkSymbol[];
  onChange: (selected: BenchmarkSymbol[]) => void;
}

export function BenchmarkChips({selected, onChange}: BenchmarkChipsProps) {
  const {t} = useTranslation('whatIf');
  const styles = useStyles();

  return (
    <View role="group" aria-label={t('benchmarks')} style={styles.group}>
      {BENCHMARK_SYMBOLS.map(symbol => {
        const isSelected = selected.includes(symbol);
        const color = isSelected ? 'primary' : 'secondary';
        const toggled = isSelected
          ? selected.filter(other => other !== symbol)
          : [...selected, symbol];
        return (
          <Touchable
            key={symbol}
            role="checkbox"
            label={t(`assets.${symbol}`)}
            aria-checked={isSelected}
            onPress={() => onChange(toggled)}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Icon
                name={isSelected ? 'check' : 'plus'}
                size={14}
                color={color}
              />
              <AppText variant="caption" weight="semibold" color={color}>
                {t(`assets.${symbol}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: SPACING.xs,
  },
  target: {flexGrow: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.input,
  },
  selected: {backgroundColor: colors.primaryTint},
}));
