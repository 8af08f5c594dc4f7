import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { colors } from '@/theme';

export function Caption({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {children}
    </AppText>
  );
}
