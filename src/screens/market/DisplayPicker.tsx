import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {CURRENCY_CODES} from '../../domain/currency';
import {PRICE_UNITS} from '../../domain/units';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {
  selectCurrency,
  selectPriceUnit,
  type Settings,
  settingsChanged,
} from '../../store/settingsSlice';
import {defineStyles, MIN_TOUCH_TARGET, RADIUS, SPACING} from '../../theme';
import {TileGroup} from './TileGroup';

/** The header button, and its sheet, that picks the currency and the price unit. */
export function DisplayPicker() {
  const {t} = useTranslation(['market', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const priceUnit = useAppSelector(selectPriceUnit);
  const [isOpen, setIsOpen] = useState(false);
  const unit = t(`common:priceUnits.${priceUnit}.short`);

  function applyChoice(changes: Partial<Settings>) {
    dispatch(settingsChanged(changes));
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        label={t('display.button', {currency, unit})}
        onPress={() => setIsOpen(true)}
        style={styles.target}>
        <View style={styles.button}>
          <AppText
            variant="label"
            weight="semibold"
            maxFontSizeMultiplier={1.2}>
            {`${currency} · ${unit}`}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('display.title')} onClose={() => setIsOpen(false)}>
          <TileGroup
            title={t('display.currency')}
            columnCount={5}
            choices={CURRENCY_CODES.map(code => ({value: code, label: code}))}
            value={currency}
            onChange={code => applyChoice({currency: code})}
          />
          <TileGroup
            title={t('display.unit')}
            columnCount={3}
            choices={PRICE_UNITS.map(value => ({
              value,
              label: t(`common:priceUnits.${value}.name`),
            }))}
            value={priceUnit}
            onChange={value => applyChoice({priceUnit: value})}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  target: {height: MIN_TOUCH_TARGET, justifyContent: 'center'},
  button: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
}));
