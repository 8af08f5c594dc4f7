import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useCopyText } from '@/hooks/useCopyText';
import { formatRefCode } from '@/lib/reportCode';
import { colors, spacing } from '@/theme';

export function RefCodeCard({ refCode }: { refCode: string }): ReactElement {
  const copyText = useCopyText();
  const formattedCode = formatRefCode(refCode);
  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong" color={colors.textSecondary}>
        Reference code
      </AppText>
      <AppText selectable variant="title" color={colors.primary} align="center" style={styles.code}>
        {formattedCode}
      </AppText>
      <Button
        label="Copy code"
        icon={CopyIcon}
        variant="secondary"
        isCompact
        onPress={() => copyText(formattedCode, 'Code copied')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xxs },
  code: { marginBottom: spacing.xs, letterSpacing: 1.5 },
});
