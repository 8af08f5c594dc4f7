import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { IdentityBanner } from '@/components/reports/IdentityBanner';
import { formatLongDate, formatTime } from '@/lib/formatting';
import { REPORT_CATEGORY_LABELS, REPORT_STATUS_LABELS } from '@/lib/report';
import { formatRefCode } from '@/lib/reportCode';
import type { AdminReport } from '@/services/api/generated';
import { colors, spacing } from '@/theme';

/** Above this font scale, a label beside its value would break inside a word. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

/** `zoneName` is joined, not stored. A column that the server adds fails the type check here. */
type StoredFieldName = Exclude<keyof AdminReport, 'zoneName'>;

function describeStoredFields(
  report: AdminReport,
): Record<StoredFieldName, { label: string; value: string | null }> {
  const observedAt = new Date(report.observedAt);
  return {
    refCode: { label: 'Reference code', value: formatRefCode(report.refCode) },
    category: { label: 'Category', value: REPORT_CATEGORY_LABELS[report.category] },
    status: { label: 'Status', value: REPORT_STATUS_LABELS[report.status] },
    observedAt: {
      label: 'Seen',
      value: `${formatLongDate(observedAt)}, ${formatTime(observedAt)}`,
    },
    createdAt: { label: 'Day of arrival (UTC)', value: formatLongDate(parseISO(report.createdAt)) },
    lat: { label: 'Latitude', value: String(report.lat) },
    lng: { label: 'Longitude', value: String(report.lng) },
    zoneId: { label: 'Zone', value: report.zoneName },
    description: { label: 'Description', value: report.description },
    photoKeys: { label: 'Photo keys', value: report.photoKeys.join('\n') },
    id: { label: 'Report ID', value: report.id },
  };
}

export function StoredFieldsCard({ report }: { report: AdminReport }): ReactElement {
  const fields = Object.values(describeStoredFields(report));
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Card title="Everything that is stored">
      <IdentityBanner
        title="No sender is stored"
        message={`A report has only these ${fields.length} fields: no user, device or address.`}
      />
      <View role="list" aria-label="Stored fields">
        {fields.map(({ label, value }, index) => (
          <View
            key={label}
            role="listitem"
            style={[styles.field, hasTwoColumns && styles.row, index > 0 && styles.divided]}
          >
            <Caption style={hasTwoColumns && styles.label}>{label}</Caption>
            <AppText selectable variant="caption" style={hasTwoColumns && styles.value}>
              {value || 'None'}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 10 },
  row: { flexDirection: 'row', gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { width: '34%' },
  value: { flex: 1, minWidth: 0 },
});
