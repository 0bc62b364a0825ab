import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../context/FormatterContext';
import {defineStyles, SPACING} from '../../theme';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;

export interface MonthReturn {
  name: string;
  meanReturn: number;
}

interface SeasonalityBarsProps {
  months: MonthReturn[];
  selectedIndex: number;
  onSelect: (monthIndex: number) => void;
}

export function SeasonalityBars({
  months,
  selectedIndex,
  onSelect,
}: SeasonalityBarsProps) {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const {formatPercent} = useFormatter();
  const returns = months.map(month => month.meanReturn);
  const max = Math.max(0, ...returns);
  const scale = PLOT_HEIGHT / (max - Math.min(0, ...returns) || 1);
  const baselineY = max * scale;

  return (
    <View
      role="radiogroup"
      aria-label={t('seasonality.title')}
      style={styles.row}>
      <View style={[styles.baseline, {top: baselineY}]} />
      {months.map(({name, meanReturn}, index) => {
        const isSelected = index === selectedIndex;
        const isGain = meanReturn >= 0;
        const height = Math.max(MIN_BAR_HEIGHT, Math.abs(meanReturn) * scale);
        const percent = formatPercent(meanReturn, {sign: 'always'});
        return (
          <Touchable
            key={name}
            role="radio"
            label={t('seasonality.month', {month: name, percent})}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={styles.column}>
            <View
              style={[
                styles.bar,
                isGain ? styles.gain : styles.loss,
                !isSelected && styles.muted,
                {height, top: isGain ? baselineY - height : baselineY + 1},
              ]}
            />
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1.2}>
              {name[0]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {flexDirection: 'row', marginTop: SPACING.md},
  baseline: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: colors.border,
  },
  column: {flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT + SPACING.sm},
  bar: {position: 'absolute', left: '17%', right: '17%', borderRadius: 3},
  gain: {backgroundColor: colors.gain},
  loss: {backgroundColor: colors.loss},
  muted: {opacity: 0.45},
}));
