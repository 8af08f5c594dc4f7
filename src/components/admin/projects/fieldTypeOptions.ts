import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';

import { PROJECT_FIELD_TYPES } from '@/lib/project';

export const FIELD_TYPE_DISPLAYS = {
  text: { label: 'Text', subtitle: 'A name, a code or a note', icon: TextAaIcon, tone: 'neutral' },
  number: { label: 'Number', subtitle: 'A count or a measurement', icon: HashIcon, tone: 'info' },
  choice: {
    label: 'Choice',
    subtitle: 'One answer from your list',
    icon: ListChecksIcon,
    tone: 'seasonal',
  },
  photo: { label: 'Photo', subtitle: 'One picture', icon: CameraIcon, tone: 'warning' },
  location: { label: 'Location', subtitle: 'A pin on the map', icon: MapPinIcon, tone: 'success' },
} as const;

export const FIELD_TYPE_OPTIONS = PROJECT_FIELD_TYPES.map((value) => ({
  value,
  ...FIELD_TYPE_DISPLAYS[value],
}));
