import type { Icon } from 'phosphor-react-native';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FishIcon } from 'phosphor-react-native/src/icons/Fish';
import { GridNineIcon } from 'phosphor-react-native/src/icons/GridNine';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrayArrowDownIcon } from 'phosphor-react-native/src/icons/TrayArrowDown';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import type { ReportCategory, ReportStatus, UnsentReportState } from '@/lib/report';
import type { Tone } from '@/theme';

interface Appearance {
  icon: Icon;
  tone: Tone;
}

export const CATEGORY_APPEARANCES: Record<ReportCategory, Appearance> = {
  illegal_gear: { icon: GridNineIcon, tone: 'warning' },
  no_take_fishing: { icon: ProhibitIcon, tone: 'danger' },
  protected_species: { icon: FishIcon, tone: 'seasonal' },
  pollution: { icon: DropIcon, tone: 'info' },
  other: { icon: DotsThreeIcon, tone: 'neutral' },
};

export const STATUS_APPEARANCES: Record<ReportStatus, Appearance> = {
  received: { icon: TrayArrowDownIcon, tone: 'info' },
  reviewing: { icon: MagnifyingGlassIcon, tone: 'warning' },
  forwarded: { icon: PaperPlaneTiltIcon, tone: 'seasonal' },
  closed: { icon: CheckCircleIcon, tone: 'success' },
};

export const UNSENT_APPEARANCES: Record<UnsentReportState, Appearance & { canRetry: boolean }> = {
  sending: { icon: ArrowsClockwiseIcon, tone: 'info', canRetry: false },
  queued: { icon: CloudSlashIcon, tone: 'neutral', canRetry: false },
  limitReached: { icon: HourglassMediumIcon, tone: 'warning', canRetry: false },
  retrying: { icon: ArrowsClockwiseIcon, tone: 'neutral', canRetry: true },
  failed: { icon: WarningCircleIcon, tone: 'danger', canRetry: true },
  photoMissing: { icon: WarningCircleIcon, tone: 'danger', canRetry: true },
  rejected: { icon: WarningCircleIcon, tone: 'danger', canRetry: true },
};
