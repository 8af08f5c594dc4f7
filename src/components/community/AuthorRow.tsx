import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Caption } from '@/components/common/Caption';
import { IconButton } from '@/components/common/IconButton';
import { formatByline } from '@/lib/feedLabels';
import type { PostResponse } from '@/services/api/generated';
import { spacing } from '@/theme';

interface AuthorRowProps {
  content: Pick<PostResponse, 'author' | 'createdAt'>;
  avatarSize?: number;
  menu?: { label: string; onPress: () => void };
}

export function AuthorRow({
  content: { author, createdAt },
  avatarSize,
  menu,
}: AuthorRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar name={author.displayName} size={avatarSize} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {author.displayName}
        </AppText>
        <Caption>{formatByline(author, createdAt, new Date())}</Caption>
      </View>
      {menu && (
        <View style={styles.menu}>
          <IconButton icon={DotsThreeIcon} variant="plain" {...menu} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  menu: { marginVertical: -spacing.xxs, marginHorizontal: -spacing.sm },
});
