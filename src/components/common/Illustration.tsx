import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import cephalopod from '../../../assets/illustrations/cephalopod.svg';
import coral from '../../../assets/illustrations/coral.svg';
import crustacean from '../../../assets/illustrations/crustacean.svg';
import dolphin from '../../../assets/illustrations/dolphin.svg';
import echinoderm from '../../../assets/illustrations/echinoderm.svg';
import fish from '../../../assets/illustrations/fish.svg';
import jellyfish from '../../../assets/illustrations/jellyfish.svg';
import logo from '../../../assets/illustrations/logo.svg';
import mollusc from '../../../assets/illustrations/mollusc.svg';
import other from '../../../assets/illustrations/other.svg';
import plant from '../../../assets/illustrations/plant.svg';
import ray from '../../../assets/illustrations/ray.svg';
import seabird from '../../../assets/illustrations/seabird.svg';
import seal from '../../../assets/illustrations/seal.svg';
import shark from '../../../assets/illustrations/shark.svg';
import sirenian from '../../../assets/illustrations/sirenian.svg';
import turtle from '../../../assets/illustrations/turtle.svg';
import whale from '../../../assets/illustrations/whale.svg';

const SOURCES = {
  cephalopod,
  coral,
  crustacean,
  dolphin,
  echinoderm,
  fish,
  jellyfish,
  logo,
  mollusc,
  other,
  plant,
  ray,
  seabird,
  seal,
  shark,
  sirenian,
  turtle,
  whale,
};

export type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

/** A decorative drawing: one for each species group, and the logo. */
export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={SOURCES[name]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
