import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { AnswerField } from '@/components/projects/AnswerField';
import { RecordFormHeading } from '@/components/projects/RecordFormHeading';
import type { ProjectField } from '@/lib/project';
import { convertToProjectField, type ProjectDefinition } from '@/lib/projectDefinition';
import { BLANK_ANSWER, findAnswerError, type AnswerInput } from '@/lib/projectForm';

function PreviewField({ field }: { field: ProjectField }): ReactElement {
  const [input, setInput] = useState<AnswerInput | null>(null);
  const error = input && findAnswerError(field, input);
  return (
    <AnswerField
      field={field}
      input={input ?? BLANK_ANSWER}
      error={error ?? undefined}
      onChange={setInput}
    />
  );
}

/** The members' own inputs and rules, for the unsaved `definition`. */
export function FormPreview({ definition }: { definition: ProjectDefinition }): ReactElement {
  const fields = definition.fields.map(convertToProjectField);
  if (fields.length === 0) {
    return (
      <EmptyState
        illustration="mollusc"
        title="Nothing to show yet"
        message="Add a field to see the form as members will."
      />
    );
  }
  return (
    <>
      <Notice
        tone="info"
        icon={EyeIcon}
        message="Try the form as members will. No answer is saved."
      />
      <RecordFormHeading projectName={definition.name || 'Untitled project'} fields={fields} />
      {fields.map((field) => (
        <PreviewField key={field.key} field={field} />
      ))}
    </>
  );
}
