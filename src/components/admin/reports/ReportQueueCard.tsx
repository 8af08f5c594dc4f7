import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { LocationCaption } from '@/components/common/LocationCaption';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { STATUS_APPEARANCES } from '@/components/reports/reportAppearance';
import { ReportHeading } from '@/components/reports/ReportHeading';
import { formatCoordinates } from '@/lib/coordinates';
import { formatCount } from '@/lib/formatting';
import { REPORT_STATUS_LABELS } from '@/lib/report';
import { formatRefCode } from '@/lib/reportCode';
import type { AdminReport } from '@/services/api/generated';
import { colors, spacing } from '@/theme';

export function ReportQueueCard({ report }: { report: AdminReport }): ReactElement {
  const { id, refCode, status, description, zoneName, photoKeys } = report;
  return (
    <Touchable onPress={() => router.navigate(`/admin/reports/${id}`)}>
      <Card style={styles.card}>
        <ReportHeading report={report} />
        {description !== '' && <AppText numberOfLines={2}>{description}</AppText>}
        <View style={styles.details}>
          <LocationCaption text={zoneName ?? formatCoordinates(report)} numberOfLines={1} />
          {photoKeys.length > 0 && <Caption>{formatCount(photoKeys.length, 'photo')}</Caption>}
        </View>
        <View style={styles.tags}>
          <Tag label={REPORT_STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />
          <AppText variant="tag" color={colors.textSecondary} style={styles.code}>
            {formatRefCode(refCode)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  details: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  code: { marginLeft: 'auto' },
});
