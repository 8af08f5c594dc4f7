import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SyncBadge } from '@/components/common/SyncBadge';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useSyncState } from '@/hooks/useSyncState';
import type { SpeciesById } from '@/lib/species';
import type { UnsentRecord } from '@/stores/account/unsentRecords';
import { spacing, tones } from '@/theme';

import { summarizeRecord } from './unsentRecordSummary';

const RETRYING_MESSAGE = 'Shoalbook had trouble receiving it. We’ll keep trying.';

interface UnsentRecordCardProps {
  item: UnsentRecord;
  speciesById: SpeciesById;
}

export function UnsentRecordCard({ item, speciesById }: UnsentRecordCardProps): ReactElement {
  const { outbox, reports } = useAccount();
  const { toasts } = useServices();
  const { channelName, record, delivery } = item;
  const syncState = useSyncState(record);
  const { path, problem, ...row } = summarizeRecord(item, speciesById);
  const message = problem ?? (delivery.failureCount > 0 ? RETRYING_MESSAGE : null);
  const isPostponed = delivery.state === 'local' && delivery.refusal !== null;
  const retryRecord = channelName === 'reports' ? reports.retryReport : outbox.retryRecord;
  const openRecord = path === null ? undefined : () => router.navigate(path);

  return (
    <Card style={styles.card}>
      <ListRow
        {...row}
        trailing={
          <View>
            <SyncBadge state={syncState} />
          </View>
        }
        onPress={openRecord}
      />
      {message !== null && (
        <View style={styles.problem}>
          <AppText
            variant="caption"
            color={tones[delivery.state === 'local' ? 'warning' : 'danger'].foreground}
          >
            {message}
          </AppText>
          <View style={styles.actions}>
            {!isPostponed && (
              <Button
                label="Retry"
                accessibilityLabel={`Retry ${row.title}`}
                variant="secondary"
                isCompact
                isBusy={syncState === 'syncing'}
                onPress={() => retryRecord(record.id).catch(toasts.showError)}
                style={styles.action}
              />
            )}
            {openRecord && (
              <Button
                label="Open"
                accessibilityLabel={`Open ${row.title}`}
                variant="text"
                onPress={openRecord}
                style={styles.action}
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm, paddingVertical: spacing.xs },
  problem: { gap: spacing.xs, marginBottom: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.xs },
  action: { flex: 1 },
});
