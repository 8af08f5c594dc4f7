import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { MAX_BODY_LENGTH } from '@/lib/feedPostForm';
import { formatNumber } from '@/lib/formatting';
import { colors, tones } from '@/theme';

export function CharacterCounter({ length }: { length: number }): ReactElement {
  const isOverLimit = length > MAX_BODY_LENGTH;
  return (
    <AppText
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? tones.danger.foreground : colors.textSecondary}
      align="right"
    >
      {`${formatNumber(length)} / ${formatNumber(MAX_BODY_LENGTH)}`}
    </AppText>
  );
}
