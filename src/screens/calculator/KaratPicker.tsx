import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ChipGroup} from '../../components/ChipGroup';
import {IconButton} from '../../components/IconButton';
import {OptionSheet} from '../../components/OptionSheet';
import {getFinenessLabel, KARATS} from '../../domain/karat';
import {MIN_TOUCH_TARGET, SPACING} from '../../theme';

/** Ordered by priority: a narrow screen has room for only the first few. */
const COMMON_KARATS = [24, 22, 18, 14, 10, 21, 9];

/** The margins of the screen and the card, and the button that lists all karats. */
const RESERVED_WIDTH = 4 * SPACING.lg + MIN_TOUCH_TARGET;

/** Returns `selectedKarat` and the most common other karats, purest first. */
function selectChipKarats(selectedKarat: number, chipCount: number): number[] {
  return [...new Set([selectedKarat, ...COMMON_KARATS])]
    .slice(0, chipCount)
    .sort((a, b) => b - a);
}

interface KaratPickerProps {
  value: number;
  onChange: (karat: number) => void;
}

export function KaratPicker({value, onChange}: KaratPickerProps) {
  const {t} = useTranslation(['calculator', 'common']);
  const {width} = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipCount = Math.floor((width - RESERVED_WIDTH) / MIN_TOUCH_TARGET);
  const toOption = (karat: number) => ({
    value: karat,
    label: t('common:karat', {karat}),
    detail: getFinenessLabel(karat),
  });

  return (
    <View>
      <AppText variant="caption" weight="medium" color="secondary" aria-hidden>
        {t('karatLabel')}
      </AppText>
      <View style={styles.row}>
        <ChipGroup
          label={t('karatLabel')}
          choices={selectChipKarats(value, chipCount).map(toOption)}
          value={value}
          onChange={onChange}
          style={styles.chips}
        />
        <IconButton
          icon="dots-horizontal"
          label={t('allKarats')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <OptionSheet
          title={t('karatLabel')}
          options={KARATS.map(toOption)}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  chips: {flex: 1},
});
