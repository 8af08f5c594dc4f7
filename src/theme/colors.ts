export const colors = {
  primary: '#0B6BCB',
  onPrimary: '#FFFFFF',
  primaryMuted: '#8DBDF2',
  text: '#0B2233',
  textSecondary: '#526675',
  background: '#F2F5F7',
  surface: '#FFFFFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.86)',
  border: '#D8E0E6',
  borderFocused: '#8DBDF2',
  divider: '#E4EAEE',
  switchTrack: '#7C8E9B',
  backdrop: 'rgba(11, 34, 51, 0.45)',
  transparent: 'transparent',
  headerBase: '#EEF4F8',
  headerSand: '#FBE6C4',
  headerSky: '#A9D2F7',
  waveLight: '#BEDFF7',
  waveDark: '#A5D2F3',
  sea: '#CFE6F5',
  land: '#F6EFDF',
  shoreline: '#DCCFAE',
  chartLine: '#C7770F',
  like: '#C8322B',
} as const;

/** Foreground and background pairs with a contrast of at least 4.5. */
export const tones = {
  info: { foreground: '#0A559F', background: '#DCEBFB' },
  warning: { foreground: '#7A4100', background: '#FDEBCF' },
  danger: { foreground: '#B3261E', background: '#FCE4E2' },
  success: { foreground: '#0B6B52', background: '#DCF2E9' },
  neutral: { foreground: '#3E5261', background: '#E4EAEE' },
  seasonal: { foreground: '#6238B0', background: '#ECE4FA' },
} as const;

export type Tone = keyof typeof tones;

export const zoneColors = {
  no_take: { outline: '#C8322B', fill: '#F6B9B4' },
  restricted: { outline: '#B85C00', fill: '#FAD9A8' },
  seasonal: { outline: '#7146C4', fill: '#D5C5F5' },
  general: { outline: '#0E7C62', fill: '#AEE3D0' },
} as const;

export const speciesGroupColors = {
  fish: '#DFF1F4',
  shark: '#E4ECF5',
  ray: '#E6E9F7',
  whale: '#DEEBFA',
  dolphin: '#DFF0FB',
  seal: '#F3EBE0',
  sirenian: '#E7EFEA',
  turtle: '#E1F3E6',
  seabird: '#DCEEF7',
  crustacean: '#FDE9E1',
  cephalopod: '#F3E6F5',
  mollusc: '#FDF0DC',
  echinoderm: '#FDEBE3',
  jellyfish: '#FBE6EE',
  coral: '#FDE8E6',
  plant: '#E5F3E1',
  other: '#E6EEF2',
} as const;

export const shadows = {
  raised: '0 4px 16px rgba(11, 34, 51, 0.14)',
  subtle: '0 1px 3px rgba(11, 34, 51, 0.16)',
} as const;
