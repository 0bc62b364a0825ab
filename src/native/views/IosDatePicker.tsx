import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {toLocalDate, toLocalNoon} from '../../domain/calendarDate';
import type {DatePickerProps} from '../../services/nativeViews';
import {useColors, useScheme} from '../../theme';

/** The system calendar, in a sheet. */
export function IosDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const [date, setDate] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('done')} onPress={() => onConfirm(date)} />}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalNoon(date)}
        minimumDate={toLocalNoon(minimumDate)}
        maximumDate={toLocalNoon(maximumDate)}
        themeVariant={scheme}
        accentColor={colors.primary}
        onValueChange={(_event, selected) => setDate(toLocalDate(selected))}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
