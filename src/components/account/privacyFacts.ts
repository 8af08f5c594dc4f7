/** Statements about the code's behaviour. Change them together with it and docs/privacy.md. */
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { GridFourIcon } from 'phosphor-react-native/src/icons/GridFour';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { UserIcon } from 'phosphor-react-native/src/icons/User';

import type { Fact } from '@/components/common/FactList';

export const SCIENCE_FACTS: readonly Fact[] = [
  {
    icon: GridFourIcon,
    text: 'Shared as monthly totals for each species, in squares of about 1 km. Catches widen to about 11 km unless three people logged them there.',
  },
  {
    icon: EyeSlashIcon,
    text: 'Never your name, notes or photos, and never catches in no-take zones or closures.',
  },
  {
    icon: GlobeIcon,
    text: 'Anyone may reuse published totals for non-commercial work (CC BY-NC 4.0). They can’t be taken back.',
  },
];

export const COLLECTION_FACTS: readonly Fact[] = [
  {
    icon: UserIcon,
    title: 'Your profile',
    text: 'Your email signs you in. Members see your name and home community beside your posts and comments.',
  },
  {
    icon: BookOpenIcon,
    title: 'Your diary',
    text: 'Entries, their positions and photos are backed up on the operator’s server. No member or admin can open them in Shoalbook. Only whoever runs the server could.',
  },
  {
    icon: NavigationArrowIcon,
    title: 'Your location',
    text: 'Zone alerts are worked out on your phone. We receive a position only with an entry, report or project record.',
  },
  {
    icon: ChatCircleIcon,
    title: 'Posts and events',
    text: 'All members see your posts and comments, but not who liked, reported or blocked. An event’s organisers see your name when you RSVP.',
  },
  {
    icon: FlagIcon,
    title: 'Anonymous reports',
    text: 'Stored with no name, account or device. Admins read them and may pass them to the authorities.',
  },
  {
    icon: ClipboardTextIcon,
    title: 'Project records',
    text: 'The project’s organisation sees them, with their exact position and your name and email.',
  },
];

export const THIRD_PARTY_FACTS: readonly Fact[] = [
  {
    icon: MapTrifoldIcon,
    title: 'Google Maps',
    text: 'Sees the map area you look at, your IP address and details of your device. We send it nothing from your diary.',
  },
  {
    icon: EnvelopeSimpleIcon,
    title: 'Email delivery',
    text: 'The operator’s mail service gets your address to deliver your codes.',
  },
  {
    icon: CloudIcon,
    title: 'iPhone backups',
    text: 'An iCloud or computer backup can include your photos in Shoalbook, also those of unsent reports, but no entries or text. Android backups leave Shoalbook out.',
  },
  {
    icon: GlobeIcon,
    title: 'Researchers and authorities',
    text: 'Only science totals, project records and anonymous reports that you chose to share.',
  },
  {
    icon: ShieldCheckIcon,
    title: 'Nobody else',
    text: 'There are no adverts or trackers, and nothing is sold.',
  },
];
