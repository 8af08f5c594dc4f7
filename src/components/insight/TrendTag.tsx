import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import type { ReactElement } from 'react';

import { Tag } from '@/components/common/Tag';
import type { TrendDirection } from '@/lib/trend';

const TAGS = {
  rising: { tone: 'success', icon: TrendUpIcon },
  falling: { tone: 'danger', icon: TrendDownIcon },
  steady: { tone: 'neutral', icon: ArrowRightIcon },
} as const;

export function TrendTag({ direction }: { direction: TrendDirection }): ReactElement {
  return <Tag label={direction} {...TAGS[direction]} />;
}
