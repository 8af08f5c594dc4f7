import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListRow } from '@/components/common/ListRow';
import { useBlockUser } from '@/hooks/community/useBlockedUsers';
import { isComment, useDeleteContent, type Content } from '@/hooks/community/useContentActions';
import { useAccount } from '@/hooks/useAccount';

import { ReportAbuseSheet } from './ReportAbuseSheet';

const BLOCK_MESSAGES_BY_CODE = {
  too_many_blocks: 'Your block list is full. Unblock someone in Profile first.',
};

interface ContentMenuProps {
  content: Content;
  onDismiss: () => void;
  /** Called after `onDismiss`, once `content` is deleted or its author is blocked. */
  onRemoved?: (action: 'delete' | 'block') => void;
}

/** The actions on a post or a comment. Open while it is mounted. */
export function ContentMenu({ content, onDismiss, onRemoved }: ContentMenuProps): ReactElement {
  const [action, setAction] = useState<'delete' | 'report' | 'block' | null>(null);
  const deletion = useDeleteContent(content);
  const block = useBlockUser(content.author);
  const isOwn = useAccount().id === content.author.id;
  const noun = isComment(content) ? 'comment' : 'post';
  const authorName = content.author.displayName;

  if (action === 'report') {
    return <ReportAbuseSheet title={`Report ${noun}`} content={content} onDismiss={onDismiss} />;
  }
  if (action !== null) {
    const { mutate, isPending, error } = action === 'delete' ? deletion : block;
    const onSuccess = (): void => {
      onDismiss();
      onRemoved?.(action);
    };
    const texts = {
      delete: {
        title: `Delete this ${noun}?`,
        message: 'It will be gone for everyone. You can’t undo this.',
        confirmLabel: 'Delete',
      },
      block: {
        title: `Block ${authorName}?`,
        message:
          'You won’t see their posts or comments. They aren’t told, and you can undo it in Profile.',
        confirmLabel: 'Block',
      },
    };
    return (
      <ConfirmDialog
        {...texts[action]}
        isDestructive
        isBusy={isPending}
        onConfirm={() => mutate(undefined, { onSuccess })}
        onCancel={onDismiss}
      >
        <ErrorNotice error={error} messagesByCode={BLOCK_MESSAGES_BY_CODE} />
      </ConfirmDialog>
    );
  }
  return (
    <BottomSheet title={isOwn ? `Your ${noun}` : `This ${noun}`} onDismiss={onDismiss}>
      {isOwn ? (
        <ListRow
          title={`Delete ${noun}`}
          icon={TrashIcon}
          tone="danger"
          onPress={() => setAction('delete')}
        />
      ) : (
        <View>
          <ListRow
            title={`Report ${noun}`}
            subtitle="Flag it for the admins"
            icon={FlagIcon}
            onPress={() => setAction('report')}
          />
          <ListRow
            title={`Block ${authorName}`}
            subtitle="Hide everything they write"
            icon={ProhibitIcon}
            tone="danger"
            onPress={() => setAction('block')}
          />
        </View>
      )}
    </BottomSheet>
  );
}
