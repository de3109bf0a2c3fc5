import { useField } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { useFieldError } from './useFieldError';

/** A `TextField` bound to the field `name` of the enclosing Formik form. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactElement {
  const [{ value }, { touched }, { setValue, setTouched }] = useField<string>(name);
  const error = useFieldError(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      {...props}
    />
  );
}
