import { zodResolver } from '@hookform/resolvers/zod';
import { addYears } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { OrganisationField } from '@/components/admin/OrganisationField';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Field } from '@/components/common/Field';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { DateTimeRow } from '@/components/form/DateTimeRow';
import { LocationRow } from '@/components/form/LocationRow';
import { NumberField } from '@/components/form/NumberField';
import { useSaveEvent } from '@/hooks/events/useAdminEvents';
import { useFieldScroll } from '@/hooks/form/useFieldScroll';
import { navigateBack } from '@/hooks/navigateBack';
import { useProfile } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { EVENT_KIND_LABELS } from '@/lib/event';
import {
  convertEventToValues,
  createEmptyEventValues,
  createEventFormSchema,
  EVENT_LIMITS,
} from '@/lib/eventForm';
import type { EventKind, EventResponse } from '@/services/api/generated';
import { spacing } from '@/theme';

const KINDS = Object.keys(EVENT_KIND_LABELS) as EventKind[];
const MAX_YEARS_AHEAD = 5;

const MESSAGES_BY_CODE = {
  start_in_past: 'That start time has passed. Choose a later one.',
  capacity_below_rsvps: 'More people than that are already coming. Raise the capacity.',
  event_cancelled: 'This event was cancelled, so it can’t be changed.',
};

/** Creates an event when `event` is `null`. */
export function EventForm({ event }: { event: EventResponse | null }): ReactElement {
  const organisationCount = useProfile().organisations.length;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createEventFormSchema({ event, organisationCount })),
    defaultValues: event ? convertEventToValues(event) : createEmptyEventValues(new Date()),
  });
  const { errors, isDirty } = formState;
  const { field: orgId } = useController({ control, name: 'orgId' });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: title } = useController({ control, name: 'title' });
  const { field: startsAt } = useController({ control, name: 'startsAt' });
  const { field: place } = useController({ control, name: 'place' });
  const { field: location } = useController({ control, name: 'location' });
  const { field: capacity } = useController({ control, name: 'capacity' });
  const { field: description } = useController({ control, name: 'description' });
  const { mutate, isPending, error } = useSaveEvent(event?.id ?? null);
  const { scrollRef, trackFields, scrollToFirstError } = useFieldScroll();
  const guard = useDiscardGuard(isDirty);

  function getInputProps({
    name,
    value,
    onChange,
  }: typeof title | typeof place | typeof capacity | typeof description): Partial<TextFieldProps> {
    return { value, onChangeText: onChange, error: errors[name]?.message };
  }

  function leaveForm(savedEvent: EventResponse): void {
    guard.allowExit();
    if (event) {
      navigateBack();
    } else {
      router.replace(`/admin/events/${savedEvent.id}`);
    }
  }

  return (
    <Screen
      title={event ? 'Edit event' : 'New event'}
      backKind="close"
      background="surface"
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={error} messagesByCode={MESSAGES_BY_CODE} />
          <Button
            label={event ? 'Save changes' : 'Publish event'}
            isBusy={isPending}
            onPress={handleSubmit(
              (request) => mutate(request, { onSuccess: leaveForm }),
              scrollToFirstError,
            )}
          />
        </>
      }
    >
      <View onLayout={trackFields('orgId', 'title')} style={styles.group}>
        {!event && (
          <OrganisationField
            value={orgId.value}
            onChange={orgId.onChange}
            error={errors.orgId?.message}
          />
        )}
        <Field label="Kind">
          <ChipGroup>
            {KINDS.map((value) => (
              <Chip
                key={value}
                label={EVENT_KIND_LABELS[value]}
                isSelected={value === kind.value}
                onPress={() => kind.onChange(value)}
              />
            ))}
          </ChipGroup>
        </Field>
        <TextField
          label="Title"
          isRequired
          maxLength={EVENT_LIMITS.title}
          {...getInputProps(title)}
        />
      </View>
      <View onLayout={trackFields('place')}>
        <TextField
          label="Place"
          isRequired
          placeholder="Where people should meet"
          maxLength={EVENT_LIMITS.place}
          {...getInputProps(place)}
        />
      </View>
      <View onLayout={trackFields('startsAt')}>
        <ListGroup variant="outlined">
          <DateTimeRow
            label="Starts"
            value={new Date(startsAt.value)}
            onChange={(date) => startsAt.onChange(date.toISOString())}
            getRange={(now) => ({ minimumDate: now, maximumDate: addYears(now, MAX_YEARS_AHEAD) })}
            error={errors.startsAt?.message}
          />
          <LocationRow
            label="Meeting point"
            placeholder="Add a map pin (optional)"
            value={location.value}
            onChange={location.onChange}
          />
        </ListGroup>
        {location.value && (
          <Button
            label="Remove the pin"
            variant="text"
            onPress={() => location.onChange(null)}
            style={styles.removePin}
          />
        )}
      </View>
      <View onLayout={trackFields('capacity')}>
        <NumberField
          label="Capacity"
          isInteger
          unit="people"
          hint="Leave it empty for no limit."
          {...getInputProps(capacity)}
        />
      </View>
      <TextField
        label="Description"
        multiline
        placeholder="What to expect, and what to bring"
        maxLength={EVENT_LIMITS.description}
        {...getInputProps(description)}
      />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  removePin: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
