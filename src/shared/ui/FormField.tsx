import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a text value of a react-hook-form, with its error. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}
