import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Tag } from '@/components/common/Tag';
import {
  REPORT_STATUS_DESCRIPTIONS,
  REPORT_STATUS_LABELS,
  REPORT_STATUSES,
  type ReportStatus,
} from '@/lib/report';
import { colors, radii, spacing, tones } from '@/theme';

import { STATUS_APPEARANCES } from './reportAppearance';

const DISC_SIZE = 40;

/** `unknown`: a closed report may not have been forwarded, and the server keeps no history. */
type StepState = 'done' | 'current' | 'upcoming' | 'unknown';

const STEP_STYLES = {
  done: { ...tones.info, description: ', done' },
  current: { foreground: colors.onPrimary, background: colors.primary, description: ', current' },
  upcoming: { foreground: colors.textSecondary, background: colors.background, description: '' },
  unknown: { foreground: colors.textSecondary, background: colors.background, description: '' },
};

function getStepState(step: ReportStatus, status: ReportStatus): StepState {
  if (step === status) {
    return 'current';
  }
  if (step === 'forwarded' && status === 'closed') {
    return 'unknown';
  }
  return REPORT_STATUSES.indexOf(step) < REPORT_STATUSES.indexOf(status) ? 'done' : 'upcoming';
}

function TimelineStep({ step, state }: { step: ReportStatus; state: StepState }): ReactElement {
  const { foreground, background, description } = STEP_STYLES[state];
  const StepIcon = state === 'done' ? CheckIcon : STATUS_APPEARANCES[step].icon;
  const isLast = step === 'closed';
  const isPast = state === 'done' || state === 'unknown';
  const isReached = state === 'done' || state === 'current';
  const label = REPORT_STATUS_LABELS[step];
  const message = REPORT_STATUS_DESCRIPTIONS[step];
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}${description}. ${message}`}
      style={styles.step}
    >
      <View style={styles.rail}>
        <View style={[styles.disc, { backgroundColor: background }]}>
          <StepIcon size={20} color={foreground} weight={isReached ? 'bold' : 'regular'} />
        </View>
        {!isLast && <View style={[styles.line, isPast && styles.pastLine]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <View style={styles.title}>
          <AppText variant="cardTitle" color={isReached ? colors.text : colors.textSecondary}>
            {label}
          </AppText>
          {state === 'current' && <Tag label="Now" tone="info" />}
        </View>
        <Caption>{message}</Caption>
      </View>
    </View>
  );
}

export function StatusTimeline({ status }: { status: ReportStatus }): ReactElement {
  return (
    <View role="list">
      {REPORT_STATUSES.map((step) => (
        <TimelineStep key={step} step={step} state={getStepState(step, status)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  rail: { alignItems: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  line: {
    flex: 1,
    width: 3,
    marginVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  pastLine: { backgroundColor: colors.primaryMuted },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.xxl },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
