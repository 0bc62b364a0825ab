import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import {Appearance} from 'react-native';

import {toLocalDate, toLocalNoon} from '../../domain/calendarDate';
import type {DatePickerProps} from '../../services/nativeViews';
import {useScheme} from '../../theme';

/** The system dialog. It opens once, so a re-render keeps the user's selection. */
export function AndroidDatePicker(props: DatePickerProps) {
  const scheme = useScheme();
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  // The dialog takes the activity's theme, which follows the system's scheme.
  useEffect(() => {
    if (scheme === Appearance.getColorScheme()) {
      return undefined;
    }
    Appearance.setColorScheme(scheme);
    return () => Appearance.setColorScheme('unspecified');
  }, [scheme]);

  useEffect(() => {
    const {value, minimumDate, maximumDate} = latestProps.current;
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: toLocalNoon(minimumDate),
      maximumDate: toLocalNoon(maximumDate),
      onValueChange: (_event, selected) =>
        latestProps.current.onConfirm(toLocalDate(selected)),
      onDismiss: () => latestProps.current.onCancel(),
      onError: () => latestProps.current.onCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
