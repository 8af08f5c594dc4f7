import { router } from 'expo-router';
import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader } from '@/components/common/ListHeader';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { useAdminZones } from '@/hooks/adminZones/useAdminZones';
import { MAX_ZONE_NAME_LENGTH } from '@/lib/adminZoneForm';
import { matchesZoneFilter, searchZones, type ZoneFilter } from '@/lib/adminZoneList';
import { formatNumber } from '@/lib/formatting';
import { ZONE_TYPE_LABELS } from '@/lib/zone';

import { AdminZoneCard } from './AdminZoneCard';

const FILTER_LABELS: Record<ZoneFilter, string> = {
  all: 'All',
  seasonEnded: 'Season ended',
  withoutRules: 'No rules',
  ...ZONE_TYPE_LABELS,
};
const FILTERS = Object.keys(FILTER_LABELS) as ZoneFilter[];

export function AdminZonesScreen(): ReactElement {
  const query = useAdminZones();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ZoneFilter>('all');
  const deferredText = useDeferredValue(searchText);
  const zones = useMemo(() => query.data ?? [], [query.data]);
  const matches = useMemo(
    () => searchZones(zones, deferredText, filter),
    [zones, deferredText, filter],
  );

  function renderFilterChip(option: ZoneFilter): ReactElement | null {
    const zoneCount = zones.filter((zone) => matchesZoneFilter(zone, option)).length;
    return zoneCount > 0 || option === filter ? (
      <Chip
        key={option}
        label={`${FILTER_LABELS[option]} · ${formatNumber(zoneCount)}`}
        isSelected={option === filter}
        onPress={() => setFilter(option)}
      />
    ) : null;
  }

  function clearSearch(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen
      title="Zones"
      hasBackdrop
      isScrollable={false}
      footer={
        <Button
          label="Import zones"
          icon={UploadSimpleIcon}
          onPress={() => router.navigate('/admin/zones/import')}
        />
      }
    >
      {zones.length > 0 && (
        <ListHeader>
          <SearchField
            label="Search zones"
            placeholder="Search by name"
            maxLength={MAX_ZONE_NAME_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>{FILTERS.map(renderFilterChip)}</ChipRow>
        </ListHeader>
      )}
      <PagedList
        // A new search starts at the top of its results.
        key={`${filter} ${deferredText}`}
        query={query}
        items={matches}
        paddingBottom={0}
        renderItem={(zone) => <AdminZoneCard zone={zone} />}
        emptyState={
          zones.length === 0 ? (
            <EmptyState
              illustration="coral"
              title="No zones yet"
              message="Import your agency’s GeoJSON file to put its zones on everyone’s map."
            />
          ) : (
            <EmptyState
              illustration="cephalopod"
              title="No zone matches"
              message="Check the spelling, or try part of the name."
              action={{ label: 'Show all zones', variant: 'secondary', onPress: clearSearch }}
            />
          )
        }
      />
    </Screen>
  );
}
