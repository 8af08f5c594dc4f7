import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useAdminZone } from '@/hooks/adminZones/useAdminZones';

import { ZoneForm } from './ZoneForm';

export function ZoneEditorScreen({ zoneId }: { zoneId: string }): ReactElement {
  const query = useAdminZone(zoneId);
  return query.data ? (
    <ZoneForm zone={query.data} />
  ) : (
    <Screen title="Edit zone" backKind="close">
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
