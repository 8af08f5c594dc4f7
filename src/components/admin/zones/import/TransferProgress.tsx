import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Illustration } from '@/components/common/Illustration';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { ImportTransfer } from '@/hooks/adminZones/useZoneImport';
import { colors, spacing } from '@/theme';

const PROCESSING_LABELS: Record<ImportTransfer['purpose'], string> = {
  inspection: 'Reading the file…',
  preview: 'Checking boundaries…',
  import: 'Saving zones…',
};

export function TransferProgress({
  purpose,
  fileName,
  uploadedShare,
}: ImportTransfer): ReactElement {
  const isUploading = uploadedShare < 1;
  return (
    <Card style={styles.card}>
      <View style={styles.centered}>
        <Illustration name="turtle" size={120} />
        <AppText role="heading" variant="heading" align="center">
          {isUploading
            ? `Uploading ${Math.floor(uploadedShare * 100)}%`
            : PROCESSING_LABELS[purpose]}
        </AppText>
        <AppText color={colors.textSecondary} align="center" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
      <View style={styles.indicator}>
        {isUploading ? (
          <ProgressBar progress={uploadedShare} accessibilityLabel="Upload" />
        ) : (
          <ActivityIndicator aria-label="Processing" />
        )}
      </View>
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {isUploading ? 'Keep the app open.' : 'A large file takes about half a minute.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 'auto', padding: spacing.xl },
  centered: { alignItems: 'center', gap: spacing.xxs },
  indicator: { height: 28, justifyContent: 'center' },
});
