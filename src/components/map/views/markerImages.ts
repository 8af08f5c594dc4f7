import cephalopod from '../../../../assets/markers/cephalopod.png';
import coral from '../../../../assets/markers/coral.png';
import crustacean from '../../../../assets/markers/crustacean.png';
import dolphin from '../../../../assets/markers/dolphin.png';
import echinoderm from '../../../../assets/markers/echinoderm.png';
import fish from '../../../../assets/markers/fish.png';
import jellyfish from '../../../../assets/markers/jellyfish.png';
import mollusc from '../../../../assets/markers/mollusc.png';
import other from '../../../../assets/markers/other.png';
import pin from '../../../../assets/markers/pin.png';
import plant from '../../../../assets/markers/plant.png';
import position from '../../../../assets/markers/position.png';
import ray from '../../../../assets/markers/ray.png';
import seabird from '../../../../assets/markers/seabird.png';
import seal from '../../../../assets/markers/seal.png';
import shark from '../../../../assets/markers/shark.png';
import sirenian from '../../../../assets/markers/sirenian.png';
import turtle from '../../../../assets/markers/turtle.png';
import whale from '../../../../assets/markers/whale.png';

/** Static images, because live views as native markers stutter on Android. */
export const speciesMarkerImages = {
  fish,
  shark,
  ray,
  whale,
  dolphin,
  seal,
  sirenian,
  turtle,
  seabird,
  crustacean,
  cephalopod,
  mollusc,
  echinoderm,
  jellyfish,
  coral,
  plant,
  other,
};

export const pinImage = pin;
export const positionImage = position;
