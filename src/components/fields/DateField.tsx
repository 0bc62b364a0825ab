import {useState} from 'react';

import {useFormatter} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {EARLIEST_DATE, type IsoDate} from '../../domain/calendarDate';
import {useToday} from '../../hooks/useClock';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';

interface DateFieldProps extends FieldProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Picks a calendar date from 1970 to today. */
export function DateField({value, onChange, ...fieldProps}: DateFieldProps) {
  const {DatePicker} = useServices().views;
  const {formatDate} = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        text={formatDate(value)}
        icon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          minimumDate={EARLIEST_DATE}
          maximumDate={today}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
