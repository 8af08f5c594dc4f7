import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { PinMap } from '@/components/common/PinMap';
import { formatCoordinates } from '@/lib/coordinates';
import type { EventResponse } from '@/services/api/generated';
import { colors } from '@/theme';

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
          <AppText selectable variant="caption" color={colors.textSecondary}>
            {formatCoordinates({ lat, lng })}
          </AppText>
        </Card>
      )}
    </>
  );
}
