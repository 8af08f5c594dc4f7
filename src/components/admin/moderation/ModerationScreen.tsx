import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useModerationQueue, type ModerationKind } from '@/hooks/community/useModeration';
import { sizes, spacing } from '@/theme';

import { ModerationCard } from './ModerationCard';

const KIND_OPTIONS = [
  { value: 'post', label: 'Posts' },
  { value: 'comment', label: 'Comments' },
] as const;

const TEXTS = {
  post: {
    explanation: 'Hidden after three reports. The same three can’t hide a restored post again.',
    emptyTitle: 'No hidden posts',
    emptyMessage: 'A post waits here once three people have reported it.',
  },
  comment: {
    explanation: 'Reported comments stay visible until you remove them.',
    emptyTitle: 'No reported comments',
    emptyMessage: 'A comment waits here as soon as someone reports it.',
  },
};

export function ModerationScreen(): ReactElement {
  const [kind, setKind] = useState<ModerationKind>('post');
  const query = useModerationQueue(kind);
  const items = query.data ?? [];
  const { explanation, emptyTitle, emptyMessage } = TEXTS[kind];
  return (
    <Screen title="Moderation" hasBackdrop isScrollable={false}>
      <View style={styles.section}>
        <SegmentedControl
          accessibilityLabel="Queue"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </View>
      <PagedList
        key={kind}
        query={query}
        items={items}
        offlineMessage="This is the queue as you last loaded it."
        // Rows are recycled, and an open dialog must not pass to another post or comment.
        renderItem={(content) => <ModerationCard key={content.id} kind={kind} content={content} />}
        header={items.length > 0 && <Caption style={styles.section}>{explanation}</Caption>}
        emptyState={<EmptyState illustration="dolphin" title={emptyTitle} message={emptyMessage} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
