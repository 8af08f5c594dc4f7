import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { RadioList } from '@/components/common/RadioList';
import { useReportContent, type Content } from '@/hooks/community/useContentActions';
import { ABUSE_REASON_LABELS } from '@/lib/feedLabels';
import type { AbuseReason } from '@/services/api/generated';
import { colors } from '@/theme';

const REASON_OPTIONS = (Object.keys(ABUSE_REASON_LABELS) as AbuseReason[]).map((value) => ({
  value,
  label: ABUSE_REASON_LABELS[value],
}));

interface ReportAbuseSheetProps {
  title: string;
  content: Content;
  onDismiss: () => void;
}

export function ReportAbuseSheet({
  title,
  content,
  onDismiss,
}: ReportAbuseSheetProps): ReactElement {
  const [selectedReason, setSelectedReason] = useState<AbuseReason | null>(null);
  const { mutate, isPending, error } = useReportContent(content);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <AppText color={colors.textSecondary}>
        {`What’s wrong with it? ${content.author.displayName} won’t see who reported it.`}
      </AppText>
      <RadioList
        accessibilityLabel="Reason"
        options={REASON_OPTIONS}
        value={selectedReason}
        onChange={setSelectedReason}
      />
      <ErrorNotice error={error} />
      <Button
        label="Send report"
        isDisabled={selectedReason === null}
        isBusy={isPending}
        onPress={() => selectedReason && mutate(selectedReason, { onSuccess: onDismiss })}
      />
    </BottomSheet>
  );
}
