import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ZoneEditorScreen } from '@/components/admin/zones/editor/ZoneEditorScreen';

export default function AdminZoneRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ZoneEditorScreen zoneId={id} />;
}
