import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ZoneDetailScreen } from '@/components/zones/ZoneDetailScreen';

export default function ZoneRoute(): ReactElement {
  const { id, lat, lng } = useLocalSearchParams<{ id: string; lat?: string; lng?: string }>();
  const spot = lat && lng ? { lat: Number(lat), lng: Number(lng) } : null;
  return <ZoneDetailScreen zoneId={id} spot={spot} />;
}
