import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
): ReactNode {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only for a field of type `username`.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
