import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

/** For a `Field` around a row of a `ListGroup`. */
export const formRowStyles = StyleSheet.create({
  row: { gap: 0 },
  invalid: { paddingBottom: spacing.xs },
});
