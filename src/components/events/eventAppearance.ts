import type { IllustrationName } from '@/components/common/Illustration';
import type { EventKind } from '@/services/api/generated';
import type { Tone } from '@/theme';

export const EVENT_KIND_TONES: Record<EventKind, Tone> = {
  beach_clean: 'warning',
  workshop: 'info',
  survey_dive: 'seasonal',
};

export const EVENT_KIND_ILLUSTRATIONS: Record<EventKind, IllustrationName> = {
  beach_clean: 'crustacean',
  workshop: 'fish',
  survey_dive: 'cephalopod',
};
