import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Field } from '@/components/common/Field';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { useUpdateZone } from '@/hooks/adminZones/useAdminZones';
import { useZoneForm } from '@/hooks/adminZones/useZoneForm';
import { useFieldScroll } from '@/hooks/form/useFieldScroll';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { MAX_ZONE_NAME_LENGTH } from '@/lib/adminZoneForm';
import { ZONE_TYPE_DESCRIPTIONS, ZONE_TYPE_LABELS, type Zone } from '@/lib/zone';

import { ZoneTypeRow } from '../ZoneTypeRow';
import { BoundaryMap } from './BoundaryMap';
import { DeleteZoneButton } from './DeleteZoneButton';
import { RuleFields } from './RuleFields';
import { SeasonFields } from './SeasonFields';
import { flattenLimitErrors, SpeciesLimitFields } from './SpeciesLimitFields';

const SAVE_ERROR_MESSAGES = {
  not_found: 'This zone has been deleted, so it can’t be saved.',
  unknown_species: 'One of these species is no longer in the list. Remove it and save again.',
};

export function ZoneForm({ zone }: { zone: Zone }): ReactElement {
  const { toasts } = useServices();
  const { control, formState, handleSubmit } = useZoneForm(zone);
  const type = useWatch({ control, name: 'type' });
  const update = useUpdateZone(zone.id);
  const guard = useDiscardGuard(formState.isDirty);
  const { scrollRef, trackFields, scrollToFirstError } = useFieldScroll();

  function returnToList(message: string): void {
    toasts.showSuccess(message);
    guard.allowExit();
    router.dismissTo('/admin/zones');
  }

  const saveZone = handleSubmit(
    (changes) => update.mutate(changes, { onSuccess: () => returnToList('Zone saved') }),
    (errors) => scrollToFirstError(flattenLimitErrors(errors)),
  );

  return (
    <Screen
      title="Edit zone"
      backKind="close"
      background="surface"
      scrollRef={scrollRef}
      headerAction={<DeleteZoneButton zone={zone} onDeleted={() => returnToList('Zone deleted')} />}
      footer={
        <>
          <ErrorNotice error={update.error} messagesByCode={SAVE_ERROR_MESSAGES} />
          <Button
            label="Save zone"
            isBusy={formState.isSubmitting || update.isPending}
            onPress={saveZone}
          />
        </>
      }
    >
      <BoundaryMap zone={zone} type={type} />
      <View onLayout={trackFields('name')}>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              label="Name"
              isRequired
              maxLength={MAX_ZONE_NAME_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </View>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Field label="Type">
            <ListGroup variant="outlined">
              <ZoneTypeRow
                label="Zone type"
                title={ZONE_TYPE_LABELS[field.value]}
                subtitle={ZONE_TYPE_DESCRIPTIONS[field.value]}
                value={field.value}
                onChange={field.onChange}
              />
            </ListGroup>
          </Field>
        )}
      />
      {type === 'seasonal' && (
        <View onLayout={trackFields('season')}>
          <SeasonFields control={control} />
        </View>
      )}
      <RuleFields control={control} />
      <SpeciesLimitFields control={control} trackFields={trackFields} />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
