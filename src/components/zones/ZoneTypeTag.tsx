import type { ReactElement } from 'react';

import { Tag } from '@/components/common/Tag';
import { ZONE_TYPE_LABELS, type ZoneType } from '@/lib/zone';

import { ZONE_APPEARANCES } from './zoneAppearance';

export function ZoneTypeTag({ type }: { type: ZoneType }): ReactElement {
  return <Tag label={ZONE_TYPE_LABELS[type]} {...ZONE_APPEARANCES[type]} />;
}
