import { router } from 'expo-router';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { useUnsentWork } from '@/hooks/account/useUnsentWork';
import { useNextRsvp } from '@/hooks/events/useNextRsvp';
import { useProjects } from '@/hooks/projects/useProjects';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { formatCount, formatShortDate } from '@/lib/formatting';
import { colors, sizes, spacing } from '@/theme';

import { ProfileHeader } from './ProfileHeader';
import { RefusedNameNotice } from './RefusedNameNotice';
import { ZoneAlertSetting } from './ZoneAlertSetting';

function LinkRow({ path, ...rowProps }: ListRowProps & { path: string }): ReactElement {
  return <ListRow {...rowProps} onPress={() => router.navigate(path)} />;
}

function ActivityLinks(): ReactElement {
  const { role } = useProfile();
  const nextRsvp = useNextRsvp();
  const projectCount = useProjects().length;
  return (
    <ListGroup>
      <LinkRow
        icon={CalendarCheckIcon}
        title="My events"
        value={nextRsvp ? formatShortDate(new Date(nextRsvp.startsAt)) : undefined}
        path="/profile/events"
      />
      <LinkRow
        icon={ClipboardTextIcon}
        title="Projects"
        value={projectCount > 0 ? String(projectCount) : undefined}
        path="/projects"
      />
      <LinkRow icon={FlagIcon} title="Check a report" path="/reports" />
      {role === 'admin' && <LinkRow icon={WrenchIcon} title="Admin console" path="/admin" />}
    </ListGroup>
  );
}

function SyncLink(): ReactElement {
  const { records, itemCount } = useUnsentWork();
  const failedCount = records.filter(({ delivery }) => delivery.state !== 'local').length;
  return (
    <LinkRow
      icon={ArrowsClockwiseIcon}
      title="Waiting to sync"
      subtitle={failedCount > 0 ? `${failedCount} couldn’t be sent` : undefined}
      value={itemCount > 0 ? formatCount(itemCount, 'item') : 'Nothing'}
      tone={itemCount > 0 ? 'warning' : undefined}
      path="/profile/sync"
    />
  );
}

export function ProfileScreen(): ReactElement {
  const { syncEverything } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <View style={styles.screen}>
      <ProfileHeader />
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={syncEverything} />}
        contentContainerStyle={styles.content}
      >
        <SessionExpiredNotice />
        <RefusedNameNotice onEdit={() => router.navigate('/profile/edit')} />
        <ActivityLinks />
        <ListGroup>
          <ZoneAlertSetting />
          <ListRow icon={RulerIcon} title="Units" value="Metric" />
          <SyncLink />
        </ListGroup>
        <ListGroup>
          <LinkRow
            icon={DownloadSimpleIcon}
            title="Export my data"
            value="CSV"
            path="/profile/export"
          />
          <LinkRow icon={LockSimpleIcon} title="Privacy and sharing" path="/profile/privacy" />
          <LinkRow icon={ProhibitIcon} title="Blocked people" path="/profile/blocked" />
          <ListRow icon={SignOutIcon} title="Sign out" onPress={() => setIsSigningOut(true)} />
          <LinkRow
            icon={TrashIcon}
            tone="danger"
            title="Delete my account and data"
            path="/profile/delete"
          />
        </ListGroup>
      </ScrollView>
      {isSigningOut && <SignOutDialog onCancel={() => setIsSigningOut(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
});
