import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonProps } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Screen } from '@/components/common/Screen';
import type { ZoneImport } from '@/hooks/adminZones/useZoneImport';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { FILE_ERROR_MESSAGES } from '@/lib/adminZoneImportMessages';
import { colors, radii, spacing } from '@/theme';

import { TransferProgress } from './TransferProgress';

const STEPS = [
  { step: 'file', label: 'File' },
  { step: 'names', label: 'Names' },
  { step: 'types', label: 'Types' },
  { step: 'preview', label: 'Preview' },
];

interface ImportStepProps {
  flow: ZoneImport;
  title: string;
  message: string;
  action: ButtonProps;
  onPreviousStep?: () => void;
  children: ReactNode;
}

/** The frame of each step. While the file is in transfer, the progress replaces the step. */
export function ImportStep({
  flow: { state, transfer, cancelTransfer, error },
  title,
  message,
  action,
  onPreviousStep,
  children,
}: ImportStepProps): ReactElement {
  const stepIndex = STEPS.findIndex(({ step }) => step === state.step);
  useHardwareBack(transfer ? cancelTransfer : onPreviousStep);
  const transferFooter = cancelTransfer && (
    <Button label="Cancel" variant="secondary" onPress={cancelTransfer} />
  );
  const footer = (
    <>
      <ErrorNotice error={error} messagesByCode={FILE_ERROR_MESSAGES} />
      <View style={styles.row}>
        {onPreviousStep && (
          <Button
            label="Back"
            accessibilityLabel="Back one step"
            variant="text"
            onPress={onPreviousStep}
          />
        )}
        <Button {...action} style={styles.fill} />
      </View>
    </>
  );
  return (
    <Screen title="Import zones" backKind="close" footer={transfer ? transferFooter : footer}>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
        style={styles.row}
      >
        {STEPS.map(({ label }, index) => (
          <View key={label} style={styles.step}>
            <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
            <AppText
              variant="tag"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              color={index === stepIndex ? colors.primary : colors.textSecondary}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {transfer ? (
        <TransferProgress {...transfer} />
      ) : (
        <>
          <View style={styles.heading}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color={colors.textSecondary}>{message}</AppText>
          </View>
          {children}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
  heading: { gap: spacing.xxs, paddingTop: spacing.xxs },
});
