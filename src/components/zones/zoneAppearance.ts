import type { Icon } from 'phosphor-react-native';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';

import type { ZoneType } from '@/lib/zone';
import type { Tone } from '@/theme';

export const ZONE_APPEARANCES: Record<ZoneType, { icon: Icon; tone: Tone }> = {
  no_take: { icon: ProhibitIcon, tone: 'danger' },
  restricted: { icon: WarningIcon, tone: 'warning' },
  seasonal: { icon: CalendarXIcon, tone: 'seasonal' },
  general: { icon: WavesIcon, tone: 'success' },
};
