import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { PinMap } from '@/components/common/PinMap';
import { formatCoordinates } from '@/lib/coordinates';
import type { EventResponse } from '@/services/api/generated';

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
      {lat !== null && lng !== null && (
        <Card title="Where to meet">
          <PinMap pin={{ lat, lng }} accessibilityLabel="Map of the meeting point" />
          <Caption selectable>{formatCoordinates({ lat, lng })}</Caption>
        </Card>
      )}
    </>
  );
}
