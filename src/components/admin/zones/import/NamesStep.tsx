import { MapPinAreaIcon } from 'phosphor-react-native/src/icons/MapPinArea';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OrganisationField } from '@/components/admin/OrganisationField';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import type { ImportDraft, ZoneImport } from '@/hooks/adminZones/useZoneImport';
import { findProperty } from '@/lib/adminZoneImport';
import { formatCount } from '@/lib/formatting';

import { ImportStep } from './ImportStep';
import { PropertyRow } from './PropertyRow';

const SAMPLE_COUNT = 5;

export function NamesStep({ flow, draft }: { flow: ZoneImport; draft: ImportDraft }): ReactElement {
  const { file, inspection, choices } = draft;
  const property = findProperty(inspection, choices.nameProperty);
  const samples = property?.values.slice(0, SAMPLE_COUNT) ?? [
    { value: file.name.replace(/\.[^.]*$/, ''), featureCount: inspection.featureCount },
  ];
  const otherCount = (property?.distinctValueCount ?? 0) - samples.length;
  return (
    <ImportStep
      flow={flow}
      title="Check the names"
      message={`${file.name} holds ${formatCount(inspection.featureCount, 'shape')}.`}
      onPreviousStep={() => flow.setState({ step: 'file' })}
      action={{ label: 'Next', onPress: () => flow.setState({ step: 'types', draft }) }}
    >
      <OrganisationField
        value={choices.orgId}
        onChange={(orgId) => flow.updateChoices({ orgId })}
      />
      <ListGroup>
        <PropertyRow
          label="Name property"
          icon={TextAaIcon}
          properties={inspection.properties}
          suggestedName={inspection.suggestedNameProperty}
          noPropertyLabel="The file’s name"
          value={choices.nameProperty}
          onChange={(nameProperty) => flow.updateChoices({ nameProperty })}
        />
      </ListGroup>
      <Card title="Fishers will see">
        <View>
          {samples.map(({ value, featureCount }) => (
            <ListRow
              key={value}
              icon={MapPinAreaIcon}
              title={value}
              value={featureCount > 1 ? formatCount(featureCount, 'shape') : undefined}
            />
          ))}
        </View>
        {otherCount > 0 && <Caption>{`and ${formatCount(otherCount, 'other name')}`}</Caption>}
      </Card>
    </ImportStep>
  );
}
