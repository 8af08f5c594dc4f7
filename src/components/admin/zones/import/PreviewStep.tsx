import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureCard } from '@/components/admin/FigureCard';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { Tag } from '@/components/common/Tag';
import { ZONE_APPEARANCES } from '@/components/zones/zoneAppearance';
import { useOrganisationName } from '@/hooks/adminZones/useOrganisationName';
import type { ImportDraft, ZoneImport } from '@/hooks/adminZones/useZoneImport';
import { countZonesByStatus, getOutlineBounds } from '@/lib/adminZoneImport';
import { formatCount, formatNumber } from '@/lib/formatting';
import { ZONE_TYPE_LABELS, ZONE_TYPES } from '@/lib/zone';
import type { ImportedZone, ZoneImportResponse, ZoneImportStatus } from '@/services/api/generated';
import type { MapZone } from '@/services/device/mapView';
import { spacing } from '@/theme';

import { ZoneMapPreview } from '../ZoneMapPreview';
import { FeatureListCard, type FeatureRow } from './FeatureListCard';
import { ImportStep } from './ImportStep';
import { SkippedCard } from './SkippedCard';

function convertToMapZone({ featureIndex, name, type, outline }: ImportedZone): MapZone {
  return { id: String(featureIndex), name, type, polygons: outline?.coordinates ?? [] };
}

function listRows(zones: readonly ImportedZone[], status: ZoneImportStatus): FeatureRow[] {
  return zones
    .filter((zone) => zone.status === status)
    .map(({ featureIndex, name, type }) => ({
      featureIndex,
      title: name,
      subtitle: ZONE_TYPE_LABELS[type],
    }));
}

function TypeLegend({ zones }: { zones: readonly ImportedZone[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {ZONE_TYPES.map((type) => {
        const zoneCount = zones.filter((zone) => zone.type === type).length;
        const label = `${ZONE_TYPE_LABELS[type]} · ${formatNumber(zoneCount)}`;
        return zoneCount > 0 && <Tag key={type} label={label} {...ZONE_APPEARANCES[type]} />;
      })}
    </View>
  );
}

interface PreviewStepProps {
  flow: ZoneImport;
  draft: ImportDraft;
  preview: ZoneImportResponse;
}

export function PreviewStep({
  flow,
  draft,
  preview: { zones, skipped },
}: PreviewStepProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const mapZones = useMemo(() => zones.map(convertToMapZone), [zones]);
  const bounds = useMemo(() => getOutlineBounds(zones), [zones]);
  const organisationName = useOrganisationName(draft.choices.orgId);
  const counts = countZonesByStatus(zones);
  const importCount = counts.new + counts.changed;

  function importZones(replaceChanged: boolean): void {
    setIsConfirming(false);
    flow.importZones(draft, replaceChanged);
  }

  const importAction = {
    label: `Import ${formatCount(importCount, 'zone')}`,
    onPress: () => (counts.changed > 0 ? setIsConfirming(true) : importZones(false)),
  };
  const restartAction = { label: 'Another file', onPress: () => flow.setState({ step: 'file' }) };

  return (
    <ImportStep
      flow={flow}
      title={importCount > 0 ? 'Check the preview' : 'Already up to date'}
      message={
        importCount > 0 ? 'Nothing has changed yet.' : 'You already have every zone in this file.'
      }
      onPreviousStep={() => flow.setState({ step: 'types', draft })}
      action={importCount > 0 ? importAction : restartAction}
    >
      {organisationName !== undefined && (
        <Notice tone="info" icon={BuildingsIcon} title={`Zones of ${organisationName}`} />
      )}
      <ZoneMapPreview title={draft.file.name} zones={mapZones} bounds={bounds} height={220} />
      <FigureCard
        figures={[
          { count: counts.new, label: 'new' },
          { count: counts.changed, label: 'changed' },
          { count: counts.unchanged, label: 'same' },
          { count: skipped.length, label: 'skipped' },
        ]}
      >
        <TypeLegend zones={zones} />
      </FigureCard>
      <FeatureListCard
        title="Changed boundaries"
        icon={SwapIcon}
        tone="warning"
        rows={listRows(zones, 'changed')}
      />
      <SkippedCard title="Will be skipped" features={skipped} />
      <FeatureListCard
        title="New zones"
        icon={PlusIcon}
        tone="info"
        rows={listRows(zones, 'new')}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Replace ${formatCount(counts.changed, 'boundary', 'boundaries')}?`}
          message="The file has a different boundary for a name you already use. Replacing it keeps the zone’s type, rules, season and limits. Keeping both adds a second zone."
          confirmLabel="Replace"
          onConfirm={() => importZones(true)}
          onCancel={() => setIsConfirming(false)}
        >
          <Button label="Keep both" variant="secondary" onPress={() => importZones(false)} />
        </ConfirmDialog>
      )}
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
});
