import type * as Api from '@/services/api/generated';

import { defineRoute, type Route } from './routes';

/** Rows of the server's species table. */
export const SPECIES = {
  brownPelican: {
    id: 343935,
    scientificName: 'Pelecanus occidentalis',
    commonName: 'Brown pelican',
    otherNames: ['California brown pelican'],
    family: 'Pelecanidae',
    rank: 'Species',
    group: 'seabird',
  },
  garibaldi: {
    id: 281130,
    scientificName: 'Hypsypops rubicundus',
    commonName: 'Garibaldi',
    otherNames: ['Garibaldi damselfish'],
    family: 'Pomacentridae',
    rank: 'Species',
    group: 'fish',
  },
  greenTurtle: {
    id: 137206,
    scientificName: 'Chelonia mydas',
    commonName: 'Green turtle',
    otherNames: ['Green sea turtle', 'Honu'],
    family: 'Cheloniidae',
    rank: 'Species',
    group: 'turtle',
  },
  halibut: {
    id: 275809,
    scientificName: 'Paralichthys californicus',
    commonName: 'California halibut',
    otherNames: ['California flounder'],
    family: 'Paralichthyidae',
    rank: 'Species',
    group: 'fish',
  },
  humpbackWhale: {
    id: 137092,
    scientificName: 'Megaptera novaeangliae',
    commonName: 'Humpback whale',
    otherNames: ['Koholā'],
    family: 'Balaenopteridae',
    rank: 'Species',
    group: 'whale',
  },
  kelpBass: {
    id: 282054,
    scientificName: 'Paralabrax clathratus',
    commonName: 'Kelp bass',
    otherNames: ['Calico bass'],
    family: 'Serranidae',
    rank: 'Species',
    group: 'fish',
  },
  leopardShark: {
    id: 279060,
    scientificName: 'Triakis semifasciata',
    commonName: 'Leopard shark',
    otherNames: [],
    family: 'Triakidae',
    rank: 'Species',
    group: 'shark',
  },
  lingcod: {
    id: 240745,
    scientificName: 'Ophiodon elongatus',
    commonName: 'Lingcod',
    otherNames: ['Ling cod'],
    family: 'Hexagrammidae',
    rank: 'Species',
    group: 'fish',
  },
  mahiMahi: {
    id: 126846,
    scientificName: 'Coryphaena hippurus',
    commonName: 'Mahi-mahi',
    otherNames: ['Dorado', 'Common dolphinfish'],
    family: 'Coryphaenidae',
    rank: 'Species',
    group: 'fish',
  },
  paua: {
    id: 445331,
    scientificName: 'Haliotis iris',
    commonName: 'Blackfoot pāua',
    otherNames: ['Paua'],
    family: 'Haliotidae',
    rank: 'Species',
    group: 'mollusc',
  },
  seaLion: {
    id: 255003,
    scientificName: 'Zalophus californianus',
    commonName: 'California sea lion',
    otherNames: [],
    family: 'Otariidae',
    rank: 'Species',
    group: 'seal',
  },
  spinyLobster: {
    id: 382898,
    scientificName: 'Panulirus interruptus',
    commonName: 'California spiny lobster',
    otherNames: ['Bug', 'Langosta roja'],
    family: 'Palinuridae',
    rank: 'Species',
    group: 'crustacean',
  },
  whiteSeabass: {
    id: 278535,
    scientificName: 'Atractoscion nobilis',
    commonName: 'White seabass',
    otherNames: ['White sea bass', 'White weakfish'],
    family: 'Sciaenidae',
    rank: 'Species',
    group: 'fish',
  },
} satisfies Record<string, Api.SpeciesRecord>;

export interface SpeciesResource {
  routes: Route[];
}

export function createSpeciesResource(): SpeciesResource {
  return {
    routes: [
      defineRoute<Api.ListSpeciesData, Api.ListSpeciesResponse>('GET', '/species', () => ({
        species: Object.values(SPECIES),
      })),
    ],
  };
}
