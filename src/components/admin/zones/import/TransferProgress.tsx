import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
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
  uploadProgress,
}: ImportTransfer): ReactElement {
  const isUploading = uploadProgress < 1;
  return (
    <Card style={styles.card}>
      <View style={styles.centered}>
        <Illustration name="turtle" size={120} />
        <AppText role="heading" variant="heading" align="center">
          {isUploading
            ? `Uploading ${Math.floor(uploadProgress * 100)}%`
            : PROCESSING_LABELS[purpose]}
        </AppText>
        <AppText color={colors.textSecondary} align="center" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
      <View style={styles.indicator}>
        {isUploading ? (
          <ProgressBar progress={uploadProgress} accessibilityLabel="Upload" />
        ) : (
          <ActivityIndicator aria-label="Processing" />
        )}
      </View>
      <Caption align="center">
        {isUploading ? 'Keep the app open.' : 'A large file takes about half a minute.'}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 'auto', padding: spacing.xl },
  centered: { alignItems: 'center', gap: spacing.xxs },
  indicator: { height: 28, justifyContent: 'center' },
});
