import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import type { ImportDraft, ZoneImport } from '@/hooks/adminZones/useZoneImport';
import { countUnmappedFeatures, findProperty, suggestTypeChoices } from '@/lib/adminZoneImport';
import { formatCount } from '@/lib/formatting';
import { ZONE_TYPE_LABELS, type ZoneType } from '@/lib/zone';

import { ZoneTypeRow } from '../ZoneTypeRow';
import { ImportStep } from './ImportStep';
import { PropertyRow } from './PropertyRow';

function describeMapping(type: ZoneType | null, featureCount: number): string {
  const typeLabel = type ? ZONE_TYPE_LABELS[type] : 'Choose a type';
  return `${typeLabel} · ${formatCount(featureCount, 'shape')}`;
}

export function TypesStep({ flow, draft }: { flow: ZoneImport; draft: ImportDraft }): ReactElement {
  const { inspection, choices } = draft;
  const { typeProperty, typeMapping, defaultType } = choices;
  const designations = findProperty(inspection, typeProperty)?.values ?? [];
  const unmappedCount = countUnmappedFeatures(inspection, choices);
  const isTypeMissing = unmappedCount > 0 && defaultType === null;
  const defaultLabel = typeMapping.size > 0 ? 'Shapes without a match' : 'All shapes';
  return (
    <ImportStep
      flow={flow}
      title="Match the types"
      message="A zone’s type sets its colour and its warnings. Check each match."
      onPreviousStep={() => flow.setState({ step: 'names', draft })}
      action={{
        label: 'Preview',
        isDisabled: isTypeMissing,
        onPress: () => flow.previewImport(draft),
      }}
    >
      <ListGroup>
        <PropertyRow
          label="Type property"
          icon={TagIcon}
          properties={inspection.properties}
          suggestedName={inspection.suggestedTypeProperty}
          noPropertyLabel="One type for all"
          value={typeProperty}
          onChange={(name) => flow.updateChoices(suggestTypeChoices(inspection, name))}
        />
        {unmappedCount > 0 && (
          <ZoneTypeRow
            label={defaultLabel}
            title={defaultLabel}
            subtitle={describeMapping(defaultType, unmappedCount)}
            value={defaultType}
            onChange={(type) => flow.updateChoices({ defaultType: type })}
          />
        )}
      </ListGroup>
      {isTypeMissing && (
        <Notice
          tone="warning"
          icon={WarningIcon}
          title={`Choose a type for ${formatCount(unmappedCount, 'shape')} to go on.`}
        />
      )}
      {designations.length > 0 && (
        <ListGroup>
          {designations.map(({ value, featureCount }) => {
            const type = typeMapping.get(value) ?? defaultType;
            return (
              <ZoneTypeRow
                key={value}
                label={value}
                title={value}
                subtitle={describeMapping(type, featureCount)}
                value={type}
                onChange={(chosenType) =>
                  flow.updateChoices({ typeMapping: new Map(typeMapping).set(value, chosenType) })
                }
              />
            );
          })}
        </ListGroup>
      )}
    </ImportStep>
  );
}
