import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { PolygonIcon } from 'phosphor-react-native/src/icons/Polygon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import type { ZoneImport } from '@/hooks/adminZones/useZoneImport';
import { MAX_FILE_MEGABYTES } from '@/lib/adminZoneImport';
import { colors, radii, spacing } from '@/theme';

import { ImportStep } from './ImportStep';

export function FileStep({ flow }: { flow: ZoneImport }): ReactElement {
  return (
    <ImportStep
      flow={flow}
      title="Choose a zone file"
      message="Use the file just as your agency publishes it."
      action={{ label: 'Choose file', icon: FileArrowUpIcon, onPress: flow.pickFile }}
    >
      <ListGroup>
        <ListRow
          icon={PolygonIcon}
          tone="info"
          title={`GeoJSON, up to ${MAX_FILE_MEGABYTES} MB`}
          subtitle="Projections are converted and broken shapes repaired."
        />
        <ListRow
          icon={EyeIcon}
          tone="info"
          title="You see a preview first"
          subtitle="Nothing changes until you confirm it."
        />
        <ListRow
          icon={ArrowsClockwiseIcon}
          tone="info"
          title="Safe to import again"
          subtitle="No zone is doubled, and the rules you typed stay."
        />
      </ListGroup>
      <View style={styles.seabed}>
        <Illustration name="plant" size={64} />
        <Illustration name="ray" size={104} />
        <Illustration name="coral" size={64} />
      </View>
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  seabed: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.sea,
  },
});
