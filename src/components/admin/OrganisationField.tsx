import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { useProfile } from '@/hooks/useAccount';
import { spacing } from '@/theme';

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
      <View style={styles.options}>
        {organisations.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
