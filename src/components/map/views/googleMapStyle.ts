import type { MapStyleElement } from 'react-native-maps';

import { colors } from '@/theme';

export const googleMapStyle: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.surface }] },
  {
    featureType: 'administrative',
    elementType: 'geometry',
    stylers: [{ color: colors.shoreline }],
  },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.surface }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.sea }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];
