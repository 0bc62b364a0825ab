import type {FieldProps} from '../../../components/fields/FieldFrame';
import {TextField} from '../../../components/fields/TextField';
import {AMOUNT_MASK} from '../hooks/useAmountFormatter';
import type {FormField} from '../hooks/useFormField';

interface NumberFieldProps extends Omit<FieldProps, 'errorMessage'> {
  field: FormField<string>;
  suffix?: string;
  /** Hides a stored amount, which then cannot be edited. */
  isMasked?: boolean;
}

export function NumberField({
  field,
  isMasked = false,
  isDisabled,
  ...fieldProps
}: NumberFieldProps) {
  return (
    <TextField
      {...fieldProps}
      isNumeric
      isDisabled={isDisabled || isMasked}
      value={isMasked ? AMOUNT_MASK : field.value}
      errorMessage={field.errorMessage}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
