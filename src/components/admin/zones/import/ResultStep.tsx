import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FigureCard } from '@/components/admin/FigureCard';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { countZonesByStatus } from '@/lib/adminZoneImport';
import type { ZoneImportResponse } from '@/services/api/generated';

import { SkippedCard } from './SkippedCard';

interface ResultStepProps {
  result: ZoneImportResponse;
  hasReplacedBoundaries: boolean;
}

export function ResultStep({ result, hasReplacedBoundaries }: ResultStepProps): ReactElement {
  const counts = countZonesByStatus(result.zones);
  const replacedCount = hasReplacedBoundaries ? counts.changed : 0;
  const addedCount = counts.new + counts.changed - replacedCount;
  const nextStep =
    addedCount > 0 ? 'Next, give the new zones their rules.' : 'Your rules were kept.';
  return (
    <Screen
      title="Import zones"
      backKind="close"
      footer={<Button label="See the zones" onPress={() => router.dismissTo('/admin/zones')} />}
    >
      <View>
        <EmptyState
          illustration="dolphin"
          title="Import complete"
          message={`Phones with signal get the changes within a day. ${nextStep}`}
        />
      </View>
      <FigureCard
        figures={[
          { count: addedCount, label: 'added' },
          { count: replacedCount, label: 'replaced' },
          { count: counts.unchanged, label: 'same' },
          { count: result.skipped.length, label: 'skipped' },
        ]}
      />
      <SkippedCard title="Skipped" features={result.skipped} />
    </Screen>
  );
}
