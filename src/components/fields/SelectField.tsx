import {useState} from 'react';

import {type Option, OptionSheet} from '../OptionSheet';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';

interface SelectFieldProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Shown while no option is selected. */
  placeholder?: string;
}

export function SelectField<T extends string | number>({
  options,
  value,
  onChange,
  placeholder = '',
  ...fieldProps
}: SelectFieldProps<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        {...fieldProps}
        text={selected?.label ?? placeholder}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
