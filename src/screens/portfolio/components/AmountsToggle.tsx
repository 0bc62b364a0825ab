import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../hooks/storeHooks';
import {
  selectAreAmountsHidden,
  settingsChanged,
} from '../../../store/settingsSlice';
import {SPACING} from '../../../theme';

/** The header button that hides or shows every amount of the portfolio. */
export function AmountsToggle() {
  const {t} = useTranslation('portfolio');
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector(selectAreAmountsHidden);

  return (
    <View style={styles.edge}>
      <IconButton
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        label={t(isHidden ? 'showAmounts' : 'hideAmounts')}
        onPress={() => dispatch(settingsChanged({areAmountsHidden: !isHidden}))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {marginRight: -SPACING.sm},
});
