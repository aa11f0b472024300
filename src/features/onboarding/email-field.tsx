import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/form-text-field';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<ComponentProps<typeof FormTextField<Values, Values>>, 'label'>,
): ReactNode {
  return (
    <FormTextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
