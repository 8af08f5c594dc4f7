import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';

import { Scene, SceneFigure } from './Scene';
import { ChartBackdrop, SeaBackdrop } from './SceneBackdrops';
import { Boat, Callout, PositionDot, SpeciesPin, TrendCard } from './SceneItems';

export function DiaryScene(): ReactElement {
  return (
    <Scene>
      <SeaBackdrop horizonPercent={41} />
      <SceneFigure name="seabird" x={76} y={37} size={88} />
      <SceneFigure name="whale" x={32} y={52} size={190} />
      <SceneFigure name="turtle" x={78} y={64} size={100} />
      <SceneFigure name="fish" x={35} y={73} size={46} />
      <SceneFigure name="fish" x={47} y={78} size={64} />
      <SceneFigure name="plant" x={15} y={87} size={110} />
      <SceneFigure name="coral" x={83} y={88} size={92} />
    </Scene>
  );
}

export function ZonesScene(): ReactElement {
  return (
    <Scene>
      <ChartBackdrop hasTrack />
      <SceneFigure name="seal" x={87} y={57} size={78} />
      <SceneFigure name="fish" x={70} y={74} size={50} />
      <SceneFigure name="fish" x={81} y={77} size={36} />
      <SceneFigure name="crustacean" x={13} y={49} size={54} />
      <SceneFigure name="ray" x={40} y={85} size={62} />
      <Boat x={45} y={65} size={112} />
      <Callout
        x={60}
        y={38}
        icon={ProhibitIcon}
        tone="danger"
        title="No-take zone"
        text="Lines out of the water"
        width={232}
      />
    </Scene>
  );
}

export function CommunityScene(): ReactElement {
  return (
    <Scene>
      <SeaBackdrop horizonPercent={47} />
      <Boat x={24} y={42} size={136} />
      <SceneFigure name="dolphin" x={26} y={67} size={116} isMirrored />
      <SceneFigure name="jellyfish" x={88} y={86} size={64} />
      <SceneFigure name="echinoderm" x={62} y={90} size={52} />
      <SceneFigure name="plant" x={9} y={89} size={88} />
      <SceneFigure name="cephalopod" x={36} y={87} size={72} />
      <TrendCard x={73} y={66} />
      <Callout
        x={69}
        y={32}
        icon={UsersThreeIcon}
        tone="success"
        title="Beach clean"
        text="18 are going"
        width={192}
      />
    </Scene>
  );
}

export function ProfileScene(): ReactElement {
  return (
    <Scene>
      <SeaBackdrop horizonPercent={56} />
      <SceneFigure name="seabird" x={84} y={50} size={84} />
      <Boat x={42} y={45} size={190} />
      <SceneFigure name="dolphin" x={76} y={74} size={96} />
      <SceneFigure name="fish" x={14} y={76} size={58} isMirrored />
      <SceneFigure name="fish" x={27} y={81} size={40} isMirrored />
    </Scene>
  );
}

export function EmailScene(): ReactElement {
  return (
    <Scene>
      <SeaBackdrop horizonPercent={52} />
      <SceneFigure name="seabird" x={78} y={45} size={104} />
      <SceneFigure name="turtle" x={34} y={72} size={120} />
      <SceneFigure name="coral" x={84} y={91} size={88} />
    </Scene>
  );
}

export function CodeScene(): ReactElement {
  return (
    <Scene>
      <SeaBackdrop horizonPercent={60} />
      <SceneFigure name="dolphin" x={64} y={46} size={170} />
      <SceneFigure name="dolphin" x={28} y={58} size={110} />
      <SceneFigure name="plant" x={88} y={89} size={92} />
    </Scene>
  );
}

export function LocationScene(): ReactElement {
  return (
    <Scene>
      <ChartBackdrop />
      <PositionDot x={42} y={62} />
      <SpeciesPin name="whale" x={66} y={40} />
      <SpeciesPin name="fish" x={16} y={70} />
      <SpeciesPin name="turtle" x={76} y={74} />
    </Scene>
  );
}

export function BackgroundLocationScene(): ReactElement {
  return (
    <Scene>
      <ChartBackdrop hasTrack />
      <SceneFigure name="seal" x={87} y={56} size={80} />
      <Boat x={46} y={66} size={124} />
      <Callout
        x={42}
        y={38}
        icon={DeviceMobileIcon}
        tone="info"
        title="Phone stowed"
        text="Still keeping watch"
        width={220}
      />
    </Scene>
  );
}

export function NotificationsScene(): ReactElement {
  return (
    <Scene>
      <SeaBackdrop horizonPercent={58} />
      <SceneFigure name="fish" x={12} y={76} size={70} isMirrored />
      <SceneFigure name="plant" x={92} y={82} size={96} />
      <Callout
        x={47}
        y={41}
        icon={BellRingingIcon}
        tone="danger"
        title="Entering a no-take zone"
        text="Tap to see its rules"
        width={300}
      />
      <Callout
        x={55}
        y={68}
        icon={RulerIcon}
        tone="warning"
        title="Restricted zone"
        text="Size and bag limits apply"
        width={250}
      />
    </Scene>
  );
}

export function ScienceScene(): ReactElement {
  return (
    <Scene>
      <SeaBackdrop horizonPercent={46} />
      <SceneFigure name="whale" x={30} y={57} size={200} />
      <SceneFigure name="fish" x={58} y={82} size={50} />
      <SceneFigure name="coral" x={90} y={84} size={76} />
      <TrendCard x={75} y={50} />
    </Scene>
  );
}
