import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/common/Field';
import { spacing } from '@/theme';

/** A row of an outlined `ListGroup`, with its error below it. */
export function FormRow({
  error,
  children,
}: {
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Field error={error} style={[styles.row, error !== undefined && styles.invalid]}>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  invalid: { paddingBottom: spacing.xs },
});
