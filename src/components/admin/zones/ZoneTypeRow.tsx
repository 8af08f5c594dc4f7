import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState, type ReactElement } from 'react';

import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { ZONE_APPEARANCES } from '@/components/zones/zoneAppearance';
import { ZONE_TYPE_DESCRIPTIONS, ZONE_TYPE_LABELS, ZONE_TYPES, type ZoneType } from '@/lib/zone';

const TYPE_OPTIONS = ZONE_TYPES.map((type) => ({
  value: type,
  label: ZONE_TYPE_LABELS[type],
  subtitle: ZONE_TYPE_DESCRIPTIONS[type],
  leading: <IconBadge {...ZONE_APPEARANCES[type]} />,
}));

interface ZoneTypeRowProps {
  /** What the type is chosen for. It titles the pick list. */
  label: string;
  title: string;
  subtitle: string;
  value: ZoneType | null;
  onChange: (type: ZoneType) => void;
}

/** A row that opens the list of the four zone types. */
export function ZoneTypeRow({ label, value, onChange, ...texts }: ZoneTypeRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...texts}
        leading={<IconBadge {...(value ? ZONE_APPEARANCES[value] : { icon: QuestionIcon })} />}
        accessibilityLabel={`${label}: ${value ? ZONE_TYPE_LABELS[value] : 'not chosen'}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={TYPE_OPTIONS}
          selectedValue={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
