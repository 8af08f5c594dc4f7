import { router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { SyncBadge } from '@/components/common/SyncBadge';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useSyncState } from '@/hooks/useSyncState';
import { getLocalDateTime, type DiaryRecord } from '@/lib/entry';
import { describeDeliveryProblem, KIND_LABELS } from '@/lib/entryLabels';
import { formatDayAndTime } from '@/lib/formatting';
import { getSpeciesLabel, type SpeciesById } from '@/lib/species';
import type { UnsentRecord } from '@/stores/account/unsentRecords';
import { spacing, tones } from '@/theme';

export const THUMBNAIL_SIZE = 44;

interface RecordSummary {
  title: string;
  subtitle: string;
  leading: ReactElement;
  /** The screen on which the record can be corrected. */
  path: string | null;
}

const SUMMARIES_BY_CHANNEL: Record<
  UnsentRecord['channelName'],
  { title: string; icon: Icon; path: string | null }
> = {
  entries: { title: 'Deleted entry', icon: TrashIcon, path: null },
  reports: { title: 'Anonymous report', icon: FlagIcon, path: '/reports' },
  projectRecords: { title: 'Project record', icon: ClipboardTextIcon, path: '/projects' },
};

function summariseRecord(
  { channelName, record }: UnsentRecord,
  entry: DiaryRecord | undefined,
  speciesById: SpeciesById,
): RecordSummary {
  if (entry && !entry.deleted) {
    const { name, group } = getSpeciesLabel(entry, speciesById);
    const time = formatDayAndTime(new Date(getLocalDateTime(entry)));
    return {
      title: name,
      subtitle: `${KIND_LABELS[entry.kind]} · ${time}`,
      leading: <SpeciesIllustration group={group} size={THUMBNAIL_SIZE} />,
      path: `/entries/${entry.id}`,
    };
  }
  const { title, icon, path } = SUMMARIES_BY_CHANNEL[channelName];
  return {
    title,
    subtitle: formatDayAndTime(new Date(record.updatedAt)),
    leading: <IconBadge icon={icon} size={THUMBNAIL_SIZE} />,
    path,
  };
}

interface UnsentRecordCardProps {
  item: UnsentRecord;
  speciesById: SpeciesById;
}

export function UnsentRecordCard({ item, speciesById }: UnsentRecordCardProps): ReactElement {
  const { diary, outbox, reports } = useAccount();
  const { toasts } = useServices();
  const { record, delivery } = item;
  const syncState = useSyncState(record);
  const { path, ...row } = summariseRecord(
    item,
    diary.collection.getRecord(record.id),
    speciesById,
  );
  const retryRecord = item.channelName === 'reports' ? reports.retryReport : outbox.retryRecord;
  const problem =
    describeDeliveryProblem(delivery) ??
    (delivery.failureCount > 0 ? 'Shoalbook had trouble receiving it. We’ll keep trying.' : null);

  return (
    <Card style={styles.card}>
      <ListRow
        {...row}
        trailing={
          <View>
            <SyncBadge state={syncState} />
          </View>
        }
      />
      {problem !== null && (
        <>
          <AppText
            variant="caption"
            color={tones[delivery.state === 'local' ? 'warning' : 'danger'].foreground}
          >
            {problem}
          </AppText>
          <View style={styles.actions}>
            <Button
              label="Retry"
              accessibilityLabel={`Retry ${row.title}`}
              variant="secondary"
              isCompact
              isBusy={syncState === 'syncing'}
              onPress={() => retryRecord(record.id).catch(toasts.showError)}
              style={styles.action}
            />
            {path !== null && (
              <Button
                label="Open"
                accessibilityLabel={`Open ${row.title}`}
                variant="text"
                onPress={() => router.navigate(path)}
                style={styles.action}
              />
            )}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  action: { flex: 1 },
});
