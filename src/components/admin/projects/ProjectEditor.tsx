import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FullScreenModal } from '@/components/common/FullScreenModal';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { useFieldScroll } from '@/hooks/form/useFieldScroll';
import { navigateBack } from '@/hooks/navigateBack';
import { useSaveProject } from '@/hooks/projects/useAdminProjects';
import { useProfile } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import {
  convertToDefinition,
  projectDefinitionSchema,
  type ProjectDefinition,
} from '@/lib/projectDefinition';
import type { AdminProject } from '@/services/api/generated';
import { spacing } from '@/theme';

import { FieldList } from './FieldList';
import { FormPreview } from './FormPreview';
import { ProjectDetailsFields } from './ProjectDetailsFields';

const ERROR_MESSAGES = {
  project_limit_reached: 'Your organisation has as many projects as it can hold.',
  version_limit_reached: 'This form can’t be changed any more. Start a new project instead.',
};

/** Edits `project`, or creates one without it. */
export function ProjectEditor({ project }: { project?: AdminProject }): ReactElement {
  const { toasts } = useServices();
  const [organisation] = useProfile().organisations;
  const form = useForm<ProjectDefinition>({
    resolver: zodResolver(projectDefinitionSchema),
    defaultValues: project
      ? convertToDefinition(project)
      : { orgId: organisation?.id ?? '', name: '', description: '', fields: [] },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const save = useSaveProject(project?.id);
  const { scrollRef, trackFields, scrollToFirstError } = useFieldScroll();
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  const [isPreviewing, setIsPreviewing] = useState(false);

  function leaveEditor(savedProject: AdminProject): void {
    toasts.showSuccess(project ? 'Project saved' : 'Project created');
    guard.allowExit();
    if (project) {
      navigateBack();
    } else {
      router.replace(`/admin/projects/${savedProject.id}`);
    }
  }

  function showErrors(errors: FieldErrors<ProjectDefinition>): void {
    const invalidField = form.getValues('fields').find((_, index) => errors.fields?.[index]);
    if (invalidField) {
      // Open cards stay open, because closing one would move the scroll target.
      setOpenKeys([...openKeys, invalidField.key]);
    }
    scrollToFirstError({ ...errors, ...(invalidField && { [invalidField.key]: true }) });
  }

  const submitProject = form.handleSubmit(
    (definition) => save.mutate(definition, { onSuccess: leaveEditor }),
    showErrors,
  );

  return (
    <Screen
      title={project ? 'Edit project' : 'New project'}
      backKind="close"
      background="surface"
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={save.error} messagesByCode={ERROR_MESSAGES} />
          <Button
            label={project ? 'Save changes' : 'Create project'}
            isBusy={form.formState.isSubmitting || save.isPending || save.isSuccess}
            onPress={submitProject}
          />
        </>
      }
    >
      <View onLayout={trackFields('name')} style={styles.details}>
        <ProjectDetailsFields control={form.control} isNew={!project} />
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          Form
        </AppText>
        <Button
          label="Preview"
          icon={EyeIcon}
          variant="secondary"
          isCompact
          onPress={() => setIsPreviewing(true)}
        />
      </View>
      {project && project.recordCount > 0 && (
        <Notice
          tone="neutral"
          icon={InfoIcon}
          message="Changes apply to new records. Earlier answers are kept, and still export."
        />
      )}
      <FieldList
        form={form}
        openKeys={openKeys}
        onOpenKeysChange={setOpenKeys}
        trackFields={trackFields}
      />
      {isPreviewing && (
        <FullScreenModal title="Preview" onDismiss={() => setIsPreviewing(false)}>
          <FormPreview definition={form.getValues()} />
        </FullScreenModal>
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
