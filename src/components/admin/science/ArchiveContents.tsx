import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GridFourIcon } from 'phosphor-react-native/src/icons/GridFour';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { formatCount } from '@/lib/formatting';

export function ArchiveContents({
  freeTextEntryCount,
}: {
  freeTextEntryCount: number;
}): ReactElement {
  return (
    <>
      <Card title="What it holds">
        <View>
          <ListRow
            icon={UsersIcon}
            tone="success"
            title="Only what people chose to share"
            subtitle="Entries of members who turned science sharing on."
          />
          <ListRow
            icon={CalendarBlankIcon}
            tone="success"
            title="Monthly totals by species"
            subtitle="Sightings and catches are counted apart."
          />
          <ListRow
            icon={GridFourIcon}
            tone="success"
            title="Positions rounded to about 1 km"
            subtitle="Catches go to about 11 km where fewer than three people took part, so nobody’s spot shows."
          />
        </View>
      </Card>
      <Card title="What it leaves out">
        <View>
          <ListRow
            icon={ShieldCheckIcon}
            title="Who logged it"
            subtitle="No name, email or account."
          />
          <ListRow
            icon={EyeSlashIcon}
            title="Notes, photos, days and times"
            subtitle="These stay in each person’s diary."
          />
          <ListRow
            icon={ProhibitIcon}
            title="Catches in no-take zones and closures"
            subtitle="A record is never shared as an accusation."
          />
          <ListRow
            icon={PencilSimpleIcon}
            title="Species typed in people’s own words"
            subtitle={`${formatCount(freeTextEntryCount, 'entry', 'entries')} left out until matched to a species.`}
          />
        </View>
      </Card>
    </>
  );
}
