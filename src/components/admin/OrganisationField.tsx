import type { ReactElement } from 'react';

import { Field } from '@/components/common/Field';
import { ListGroup } from '@/components/common/ListGroup';
import { RadioList } from '@/components/common/RadioList';
import { useProfile } from '@/hooks/useAccount';

interface OrganisationFieldProps {
  value: string | null;
  onChange: (orgId: string) => void;
  error?: string;
}

/** Renders nothing for an admin of one organisation, for whom the server needs no `orgId`. */
export function OrganisationField({
  value,
  onChange,
  error,
}: OrganisationFieldProps): ReactElement | null {
  const { organisations } = useProfile();
  if (organisations.length < 2) {
    return null;
  }
  return (
    <Field label="Organisation" isRequired error={error}>
      <ListGroup variant="outlined">
        <RadioList
          accessibilityLabel="Organisation"
          options={organisations.map(({ id, name }) => ({ value: id, label: name }))}
          value={value}
          onChange={onChange}
        />
      </ListGroup>
    </Field>
  );
}
