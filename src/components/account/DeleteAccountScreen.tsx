import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FactList, type Fact } from '@/components/common/FactList';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { useAction } from '@/hooks/useAction';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useProfile } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import { SessionExpiredNotice } from './SessionExpiredNotice';

const ERASED_FACTS: readonly Fact[] = [
  { icon: BookOpenIcon, text: 'Your profile, diary and photos, and anything waiting to sync' },
  { icon: ChatCircleIcon, text: 'Your posts, comments, likes and RSVPs' },
  { icon: ClipboardTextIcon, text: 'Your project memberships and records' },
];

const REMAINING_FACTS: readonly Fact[] = [
  { icon: FlagIcon, text: 'Anonymous reports you sent, which are stored with no link to you' },
  { icon: FlaskIcon, text: 'Science data already published, which doesn’t name you' },
  {
    icon: DownloadSimpleIcon,
    text: 'Copies of project records that an organisation has already downloaded',
  },
];

const MESSAGES_BY_CODE = {
  unreachable:
    'Shoalbook didn’t answer, so we can’t tell if your account was deleted. Check your signal and try again.',
};

export function DeleteAccountScreen(): ReactElement {
  const { session } = useServices();
  const { email } = useProfile();
  const isConnected = useIsConnected();
  const [isUnderstood, setIsUnderstood] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(session.deleteAccount);

  return (
    <Screen
      title="Delete my account"
      footer={
        <>
          {isConnected ? (
            <ErrorNotice error={deletion.error} messagesByCode={MESSAGES_BY_CODE} />
          ) : (
            <Notice
              tone="neutral"
              icon={CloudSlashIcon}
              title="You need a connection to delete your account."
            />
          )}
          {isConnected && (
            <CheckboxRow
              label="I understand this can’t be undone"
              isChecked={isUnderstood}
              onChange={setIsUnderstood}
            />
          )}
          <Button
            label="Delete my account and data"
            variant="danger"
            isDisabled={!isUnderstood || !isConnected}
            isBusy={deletion.isRunning}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <SessionExpiredNotice />
      <ListGroup>
        <ListRow
          icon={DownloadSimpleIcon}
          tone="info"
          title="Export my data first"
          subtitle="Keep a copy of your diary and photos"
          onPress={() => router.navigate('/profile/export')}
        />
      </ListGroup>
      <Card title="What goes">
        <FactList facts={ERASED_FACTS} tone="danger" />
        <Caption>
          You’re signed out everywhere and your posts are hidden at once. Everything is erased
          within 30 days.
        </Caption>
      </Card>
      <Card title="What stays">
        <FactList facts={REMAINING_FACTS} tone="neutral" />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title="Delete for good?"
          message={`The account of ${email} can’t be brought back. Signing in again starts an empty one.`}
          confirmLabel="Delete everything"
          cancelLabel="Keep my account"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            void deletion.run();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
