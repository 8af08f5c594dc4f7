import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { max, min } from 'date-fns';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { colors } from '@/theme';

import type { DatePickerProps } from '@/services/device/system';

function clampDate(date: Date, { minimumDate, maximumDate }: DatePickerProps): Date {
  const notBeforeMinimum = max([date, minimumDate ?? date]);
  return min([notBeforeMinimum, maximumDate ?? notBeforeMinimum]);
}

/** Android has no combined picker, so `datetime` chains two dialogs. */
function AndroidDatePicker(props: DatePickerProps): null {
  // The time dialog ignores minimumDate and maximumDate.
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(clampDate(date, props)));
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const [{ mode, value, minimumDate, maximumDate }] = useState(props);

  useEffect(() => {
    let isMounted = true;

    function openDialog(dialog: 'date' | 'time', initialValue: Date): void {
      DateTimePickerAndroid.open({
        mode: dialog,
        value: initialValue,
        minimumDate,
        maximumDate,
        onValueChange(_event, date) {
          if (dialog === 'date' && mode === 'datetime') openDialog('time', date);
          else confirmDate(date);
        },
        onDismiss() {
          if (isMounted) cancelPicker();
        },
      });
    }

    openDialog('date', value);
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, [mode, value, minimumDate, maximumDate]);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.value);
  return (
    <BottomSheet title={props.title} onDismiss={props.onCancel}>
      <DateTimePicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        themeVariant="light"
        accentColor={colors.primary}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => props.onConfirm(clampDate(date, props))} />
    </BottomSheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
