import { useFocusEffect } from 'expo-router';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { PolygonIcon } from 'phosphor-react-native/src/icons/Polygon';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { GradientHeader } from '@/components/common/GradientHeader';
import { IconButton } from '@/components/common/IconButton';
import { Illustration } from '@/components/common/Illustration';
import { navigateBack } from '@/hooks/navigateBack';
import { useReportQueue } from '@/hooks/reports/useAdminReports';
import { useProfile } from '@/hooks/useAccount';
import { colors, sizes, spacing, tones } from '@/theme';

import { AdminLinkCard } from './AdminLinkCard';

function AdminHomeHeader(): ReactElement {
  const { organisations } = useProfile();
  return (
    <GradientHeader>
      <View style={styles.headerTop}>
        <IconButton
          icon={CaretLeftIcon}
          label="Back"
          variant="translucent"
          onPress={navigateBack}
        />
        <Illustration name="cephalopod" size={80} />
      </View>
      <AppText role="heading" variant="title">
        Admin console
      </AppText>
      {organisations.map(({ id, name }) => (
        <View key={id} style={styles.organisation}>
          <BuildingsIcon size={18} color={tones.neutral.foreground} />
          <AppText color={tones.neutral.foreground} style={styles.organisationName}>
            {name}
          </AppText>
        </View>
      ))}
    </GradientHeader>
  );
}

function LinkSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color={colors.textSecondary}>
        {title}
      </AppText>
      <View style={styles.links}>{children}</View>
    </View>
  );
}

export function AdminHomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { data: newReports = [], hasNextPage, refetch } = useReportQueue('received');
  // The home stays mounted under the other admin screens, and reports arrive meanwhile.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const newReportsBadge =
    newReports.length > 0 ? `${newReports.length}${hasNextPage ? '+' : ''} new` : undefined;
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
    >
      <AdminHomeHeader />
      <LinkSection title="Shared by all admins">
        <AdminLinkCard
          href="/admin/reports"
          icon={FlagIcon}
          tone="danger"
          title="Reports"
          subtitle="Review what people saw"
          badge={newReportsBadge}
        />
        <AdminLinkCard
          href="/admin/moderation"
          icon={ChatsCircleIcon}
          tone="warning"
          title="Moderation"
          subtitle="Hidden posts and comments"
        />
      </LinkSection>
      <LinkSection title="Manage and share">
        <AdminLinkCard
          href="/admin/zones"
          icon={PolygonIcon}
          tone="success"
          title="Zones"
          subtitle="Boundaries, rules and seasons"
        />
        <AdminLinkCard
          href="/admin/events"
          icon={CalendarDotsIcon}
          tone="info"
          title="Events"
          subtitle="Dates and who is coming"
        />
        <AdminLinkCard
          href="/admin/projects"
          icon={ClipboardTextIcon}
          tone="seasonal"
          title="Projects"
          subtitle="Forms, members and records"
        />
        <AdminLinkCard
          href="/admin/science"
          icon={FlaskIcon}
          tone="info"
          title="Data for science"
          subtitle="An archive for OBIS and GBIF"
        />
      </LinkSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  headerTop: { flexDirection: 'row', justifyContent: 'space-between' },
  organisation: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xxs },
  organisationName: { flex: 1 },
  section: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
