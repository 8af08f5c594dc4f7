import { FlashList } from '@shopify/flash-list';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconBadge } from '@/components/common/IconBadge';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { Screen } from '@/components/common/Screen';
import { SyncBadge } from '@/components/common/SyncBadge';
import { useAction } from '@/hooks/useAction';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsSessionExpired } from '@/hooks/account/useIsSessionExpired';
import { useUnsentWork } from '@/hooks/account/useUnsentWork';
import { useAccount } from '@/hooks/useAccount';
import { useSpeciesById } from '@/hooks/useSpecies';
import type { ProfileChanges } from '@/lib/profile';
import { describeProfileChanges } from '@/lib/profileLabels';
import { sizes, spacing } from '@/theme';

import { SessionExpiredNotice } from './SessionExpiredNotice';
import { UnsentRecordCard } from './UnsentRecordCard';
import { THUMBNAIL_SIZE } from './unsentRecordSummary';

function SyncHeader({ profileChanges }: { profileChanges: ProfileChanges | null }): ReactElement {
  return (
    <View>
      <SessionExpiredNotice style={styles.headerItem} />
      <OfflineNotice
        message="All of this is safe on your phone, and goes when you have signal."
        style={styles.headerItem}
      />
      {profileChanges && (
        <View style={styles.headerItem}>
          <ListGroup>
            <ListRow
              title="Profile changes"
              subtitle={describeProfileChanges(profileChanges)}
              leading={<IconBadge icon={UserIcon} size={THUMBNAIL_SIZE} />}
              trailing={
                <View>
                  <SyncBadge state="local" />
                </View>
              }
            />
          </ListGroup>
        </View>
      )}
    </View>
  );
}

export function SyncScreen(): ReactElement {
  const { records, profileChanges, itemCount } = useUnsentWork();
  const speciesById = useSpeciesById();
  const isConnected = useIsConnected();
  const isExpired = useIsSessionExpired();
  const sync = useAction(useAccount().syncEverything);

  if (itemCount === 0) {
    return (
      <Screen title="Waiting to sync">
        <SessionExpiredNotice />
        <EmptyState
          illustration="seal"
          title="Everything is synced"
          message="What you log with no signal waits here, and goes by itself when you’re back in range."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Waiting to sync"
      isScrollable={false}
      footer={
        <Button
          label="Sync now"
          icon={ArrowsClockwiseIcon}
          isDisabled={!isConnected || isExpired}
          isBusy={sync.isRunning}
          onPress={sync.run}
        />
      }
    >
      <FlashList
        data={records}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <UnsentRecordCard item={item} speciesById={speciesById} />}
        ListHeaderComponent={<SyncHeader profileChanges={profileChanges} />}
        refreshControl={<PullToRefresh onRefresh={sync.run} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xxs, paddingHorizontal: sizes.screenMargin },
  headerItem: { marginBottom: spacing.sm },
});
