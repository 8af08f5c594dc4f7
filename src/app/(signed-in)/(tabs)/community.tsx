import type { ReactElement } from 'react';

import { TabHeader } from '@/components/common/TabHeader';

export default function TabScreen(): ReactElement {
  return <TabHeader title="community" subtitle="News from your coast" illustration="dolphin" />;
}
