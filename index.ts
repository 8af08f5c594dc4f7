import { registerRootComponent } from 'expo';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { DatePicker } from '@/components/datePicker/DatePicker';
import { GoogleMapView } from '@/components/map/views/GoogleMapView';
import { PlainMapView } from '@/components/map/views/PlainMapView';
import { createRoot } from '@/createRoot';
import { hasGoogleMapsKey } from '@/services/device/expo/buildSettings';
import { createExpoAdapters } from '@/services/device/expo/createExpoAdapters';
import { convertToFix, LOCATION_TASK_NAME } from '@/services/device/expo/location';
import { handleBackgroundFixes } from '@/stores/alertChecks';

const adapters = createExpoAdapters({
  MapView: hasGoogleMapsKey() ? GoogleMapView : PlainMapView,
  DatePicker,
});

// At module level: a headless start mounts no component, and unregisters tasks left undefined.
defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  // An error means that there is no fix for now; the system keeps trying.
  if (!error) await handleBackgroundFixes(adapters, data.locations.map(convertToFix));
});

registerRootComponent(createRoot(adapters));
