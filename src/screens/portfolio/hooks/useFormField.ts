import {useField, useForm} from 'react-final-form';

export interface FormField<Value> {
  value: Value;
  /** Set once the user has left the field or submitted the form. */
  errorMessage: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

/**
 * Returns a `useField` that is typed by the form's values. Call it
 * unconditionally: a field that registers again returns to its initial value.
 */
export function defineFormField<Values>() {
  return function useFormField<Name extends keyof Values & string>(
    name: Name,
  ): FormField<Values[Name]> {
    const form = useForm<Values>();
    const {input, meta} = useField<Values[Name]>(name);
    return {
      value: input.value,
      errorMessage: meta.touched ? meta.error : undefined,
      onChange: value => form.change(name, value),
      onBlur: () => input.onBlur(),
    };
  };
}
