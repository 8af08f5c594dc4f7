import { router, type Href } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { IconBadge } from '@/components/common/IconBadge';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { spacing, type Tone } from '@/theme';

/** Two cards fit side by side at 320 px; larger text widens them onto rows of their own. */
const CARD_BASIS = 130;

interface AdminLinkCardProps {
  href: Href;
  icon: Icon;
  tone: Tone;
  title: string;
  subtitle: string;
  badge?: string;
}

export function AdminLinkCard({
  href,
  icon,
  tone,
  title,
  subtitle,
  badge,
}: AdminLinkCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={[title, badge, subtitle].filter(Boolean).join(', ')}
      onPress={() => router.navigate(href)}
      style={[styles.link, { flexBasis: CARD_BASIS * fontScale }]}
    >
      <Card style={styles.card}>
        <View style={styles.top}>
          <IconBadge icon={icon} tone={tone} size={44} />
          {badge !== undefined && <Tag label={badge} tone={tone} />}
        </View>
        <View>
          <AppText variant="cardTitle">{title}</AppText>
          <Caption>{subtitle}</Caption>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, gap: spacing.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
    marginRight: -spacing.xs,
  },
});
