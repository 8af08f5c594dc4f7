import type { LocationPermission } from '@/lib/permissions';
import type { LocationProvider } from '@/services/device/location';

import { createLocationStandIn } from '../../standIns/location';
import { observePreviewState, updatePreviewState, usePreviewState } from '../state';

const FIX_INTERVAL_MS = 3000;
const standIn = createLocationStandIn();

observePreviewState(({ locationPermission, locationAnswer, position }) => {
  standIn.permission = locationPermission;
  standIn.permissionAnswer = locationAnswer;
  standIn.setPosition(position);
});
setInterval(() => standIn.setPosition(usePreviewState.getState().position), FIX_INTERVAL_MS);

function savePermission(locationPermission: LocationPermission): LocationPermission {
  updatePreviewState({ locationPermission });
  return locationPermission;
}

export const location: LocationProvider = {
  ...standIn,
  requestForegroundPermission: () => standIn.requestForegroundPermission().then(savePermission),
  requestBackgroundPermission: () => standIn.requestBackgroundPermission().then(savePermission),
};
