import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { EventResponse } from '@/services/api/generated';

import { EventMap } from './EventMap';

/** The optional parts of an event. */
export function EventDetails({
  event: { description, lat, lng },
}: {
  event: EventResponse;
}): ReactElement {
  return (
    <>
      {description !== '' && (
        <Card title="About">
          <AppText selectable>{description}</AppText>
        </Card>
      )}
      {lat !== null && lng !== null && <EventMap position={{ lat, lng }} />}
    </>
  );
}
