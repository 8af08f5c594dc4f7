import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { PinMap } from '@/components/common/PinMap';
import { ViewablePhoto } from '@/components/form/ViewablePhoto';
import { formatCoordinates, type Coordinates } from '@/lib/coordinates';
import { formatDayAndTime } from '@/lib/formatting';
import { findFieldPhoto, type ProjectField, type RecordAnswers } from '@/lib/project';
import { formatAnswer } from '@/lib/projectLabels';
import { colors, spacing } from '@/theme';

function AnswerRow({
  field,
  record,
}: {
  field: ProjectField;
  record: RecordAnswers;
}): ReactElement {
  const answer = record.values[field.key];
  const photo = findFieldPhoto(record, field.key);
  return (
    <View style={[styles.answer, photo && styles.photoAnswer]}>
      <AppText color={colors.textSecondary} style={styles.text}>
        {field.label}
      </AppText>
      {photo && (
        <ViewablePhoto
          photo={photo}
          accessibilityLabel={`View ${field.label}`}
          aspectRatio={16 / 10}
        />
      )}
      {answer !== undefined && (
        <AppText variant="bodyStrong" selectable style={styles.text}>
          {formatAnswer(field, answer)}
        </AppText>
      )}
      {!photo && answer === undefined && <Caption>Left blank</Caption>}
    </View>
  );
}

interface RecordDetailsProps {
  record: RecordAnswers & Coordinates & { recordedAt: string };
  /** Shown opposite the heading of the answers. */
  status?: ReactNode;
  /** The `ListRow` above the time and position. */
  children?: ReactNode;
}

export function RecordDetails({ record, status, children }: RecordDetailsProps): ReactElement {
  return (
    <>
      <ListGroup>
        {children}
        <ListRow icon={ClockIcon} title={formatDayAndTime(new Date(record.recordedAt))} />
        <ListRow icon={MapPinIcon} title={formatCoordinates(record)} />
      </ListGroup>
      <Card title="Answers" accessory={status}>
        {record.fields.map((field) => (
          <AnswerRow key={field.key} field={field} record={record} />
        ))}
      </Card>
      <PinMap
        pin={{ lat: record.lat, lng: record.lng }}
        accessibilityLabel="Map of the record’s position"
      />
    </>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  photoAnswer: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  text: { flexShrink: 1 },
});
