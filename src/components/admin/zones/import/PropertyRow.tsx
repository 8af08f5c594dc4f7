import type { Icon } from 'phosphor-react-native';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import type { ZoneFileProperty } from '@/services/api/generated';

/** No property has an empty name. */
const NO_PROPERTY = '';
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 30;

function describeValues({ values, distinctValueCount }: ZoneFileProperty): string {
  const samples = values
    .slice(0, SAMPLE_COUNT)
    .map(({ value }) =>
      value.length > MAX_SAMPLE_LENGTH ? `${value.slice(0, MAX_SAMPLE_LENGTH)}…` : value,
    )
    .join(', ');
  const otherCount = distinctValueCount - SAMPLE_COUNT;
  return otherCount > 0 ? `${samples} and ${otherCount} more` : samples;
}

interface PropertyRowProps {
  label: string;
  icon: Icon;
  properties: readonly ZoneFileProperty[];
  suggestedName: string | null;
  /** The label of the option for `null`. */
  noPropertyLabel: string;
  value: string | null;
  onChange: (name: string | null) => void;
}

/** A row that opens the file's properties, the suggested one first, each with sample values. */
export function PropertyRow({
  label,
  icon,
  properties,
  suggestedName,
  noPropertyLabel,
  value,
  onChange,
}: PropertyRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    ...properties.filter(({ name }) => name === suggestedName),
    ...properties.filter(({ name }) => name !== suggestedName),
  ].map((property) => ({
    value: property.name,
    label: property.name,
    subtitle: describeValues(property),
  }));
  const title = value ?? noPropertyLabel;
  return (
    <>
      <ListRow
        icon={icon}
        tone="info"
        title={title}
        subtitle={value !== null && value === suggestedName ? `${label} · suggested` : label}
        value="Change"
        accessibilityLabel={`${label}: ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[...options, { value: NO_PROPERTY, label: noPropertyLabel }]}
          selectedValue={value ?? NO_PROPERTY}
          onSelect={(name) => onChange(name === NO_PROPERTY ? null : name)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
