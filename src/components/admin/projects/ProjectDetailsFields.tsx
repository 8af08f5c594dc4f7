import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';

import { OrganisationField } from '@/components/admin/OrganisationField';
import { TextField } from '@/components/common/TextField';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  type ProjectDefinition,
} from '@/lib/projectDefinition';

interface ProjectDetailsFieldsProps {
  control: Control<ProjectDefinition>;
  /** A project stays with the organisation that it was created for. */
  isNew: boolean;
}

export function ProjectDetailsFields({ control, isNew }: ProjectDetailsFieldsProps): ReactElement {
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Project name"
            isRequired
            maxLength={MAX_PROJECT_NAME_LENGTH}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field }) => (
          <TextField
            label="Description"
            multiline
            placeholder="What to record, and why it matters"
            maxLength={MAX_DESCRIPTION_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      {isNew && (
        <Controller
          control={control}
          name="orgId"
          render={({ field }) => (
            <OrganisationField value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </>
  );
}
