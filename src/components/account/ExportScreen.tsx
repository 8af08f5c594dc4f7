import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { useAccountExport, useDiaryExport } from '@/hooks/account/useExports';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useUnsentWork } from '@/hooks/account/useUnsentWork';
import { useAccount } from '@/hooks/useAccount';
import { useEntries } from '@/hooks/useEntries';
import { formatCount } from '@/lib/formatting';
import { colors, spacing } from '@/theme';

import { SessionExpiredNotice } from './SessionExpiredNotice';

interface ExportHeadingProps {
  group: 'fish' | 'cephalopod';
  title: string;
  caption: string;
}

function ExportHeading({ group, title, caption }: ExportHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <SpeciesIllustration group={group} size={64} />
      <View style={styles.headingTexts}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <Caption>{caption}</Caption>
      </View>
    </View>
  );
}

function DiaryExportCard(): ReactElement {
  const entryCount = useEntries().length;
  const isRestored = useStore(useAccount().diary.pullState, (state) => state.isRestored);
  const diaryExport = useDiaryExport();
  return (
    <Card>
      <ExportHeading
        group="fish"
        title="Your diary"
        caption={`CSV · ${formatCount(entryCount, 'entry', 'entries')}`}
      />
      <AppText color={colors.textSecondary}>
        One row for each entry, synced or not, ready for Excel. Works with no signal. It includes
        your exact positions, so share it with care.
      </AppText>
      {!isRestored && (
        <Notice
          tone="warning"
          icon={CloudArrowDownIcon}
          message="Your diary is still being restored to this phone, so some entries may be missing."
        />
      )}
      <ErrorNotice error={diaryExport.error} />
      <Button
        label={entryCount > 0 ? 'Export diary' : 'No entries to export'}
        icon={ExportIcon}
        isDisabled={entryCount === 0}
        isBusy={diaryExport.isRunning}
        onPress={diaryExport.run}
      />
    </Card>
  );
}

function AccountExportCard(): ReactElement {
  const isConnected = useIsConnected();
  const { itemCount } = useUnsentWork();
  const accountExport = useAccountExport();
  return (
    <Card>
      <ExportHeading
        group="cephalopod"
        title="Everything we hold about you"
        caption="ZIP · CSV files and photos"
      />
      <AppText color={colors.textSecondary}>
        Your profile, entries, photos, posts, comments, likes, RSVPs, memberships and project
        records. Many photos make it large, so Wi-Fi is best.
      </AppText>
      {!isConnected && (
        <Notice
          tone="neutral"
          icon={CloudSlashIcon}
          message="You need a connection for this one."
        />
      )}
      {isConnected && itemCount > 0 && (
        <Notice
          tone="warning"
          icon={InfoIcon}
          message={`It leaves out ${formatCount(itemCount, 'item')} still waiting to sync.`}
        />
      )}
      <ErrorNotice error={accountExport.error} />
      <Button
        label="Download ZIP"
        variant="secondary"
        icon={DownloadSimpleIcon}
        isDisabled={!isConnected}
        isBusy={accountExport.isRunning}
        onPress={accountExport.run}
      />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  return (
    <Screen title="Export my data">
      <SessionExpiredNotice />
      <DiaryExportCard />
      <AccountExportCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingTexts: { flex: 1, gap: 2 },
});
