import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useOperator } from '@/hooks/account/useOperator';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/errors';

export function OperatorCard(): ReactElement {
  const { adapters, toasts } = useServices();
  const { data: operator, error, refetch } = useOperator();

  async function contactOperator(email: string): Promise<void> {
    try {
      await adapters.system.openUrl(`mailto:${email}`);
    } catch {
      // Opening fails on a phone without a mail app.
      await adapters.system.copyText(email);
      toasts.showSuccess('Email address copied');
    }
  }

  return (
    <Card title="Who runs Shoalbook">
      {operator && (
        <ListRow
          icon={EnvelopeSimpleIcon}
          title={operator.name}
          subtitle={operator.email}
          onPress={() => contactOperator(operator.email).catch(toasts.showError)}
        />
      )}
      {!operator && error && (
        <Notice
          tone="neutral"
          icon={CloudSlashIcon}
          message={describeError(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {!operator && !error && <SkeletonList rowCount={1} rowHeight={80} />}
    </Card>
  );
}
