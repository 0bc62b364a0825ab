import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Appearance} from 'react-native';

import {toLocalDate, toLocalNoon} from '../../domain/calendarDate';
import type {DatePickerProps} from '../../services/nativeViews';
import {useScheme} from '../../theme';

/** The system dialog. It opens once, so a re-render keeps the user's selection. */
export function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const scheme = useScheme();
  const confirmDate = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: toLocalNoon(minimumDate),
      maximumDate: toLocalNoon(maximumDate),
      onValueChange: (_event, selected) => confirmDate(toLocalDate(selected)),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  // The dialog takes the activity's theme, which follows the system's scheme.
  useEffect(() => {
    if (scheme === Appearance.getColorScheme()) {
      return undefined;
    }
    Appearance.setColorScheme(scheme);
    return () => Appearance.setColorScheme('unspecified');
  }, [scheme]);

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
