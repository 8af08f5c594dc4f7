import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { useReportContent, type Content } from '@/hooks/community/useContentActions';
import { ABUSE_REASON_LABELS } from '@/lib/feedLabels';
import type { AbuseReason } from '@/services/api/generated';
import { colors } from '@/theme';

const REASONS = Object.keys(ABUSE_REASON_LABELS) as AbuseReason[];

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
      <View role="radiogroup" aria-label="Reason">
        {REASONS.map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          >
            <ListRow
              title={ABUSE_REASON_LABELS[reason]}
              leading={
                reason === selectedReason ? (
                  <CheckCircleIcon size={26} color={colors.primary} weight="fill" />
                ) : (
                  <CircleIcon size={26} color={colors.switchTrack} />
                )
              }
            />
          </Touchable>
        ))}
      </View>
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
