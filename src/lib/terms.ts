export interface TermsSection {
  title: string;
  text: string;
}

export const TERMS_SECTIONS: readonly TermsSection[] = [
  {
    title: 'Official rules come first',
    text: 'Zones, rules and alerts are a guide. They can be out of date, and GPS can be wrong or late. You are responsible for following the law where you fish. Never navigate by Shoalbook.',
  },
  {
    title: 'Your diary is yours',
    text: 'You own what you log and post. You let the operator store it, and show what you post to other members. Your entries go to science only if you turn that on. You can export or delete your data at any time.',
  },
  {
    title: 'Be good company',
    text: 'There is no tolerance for abuse, threats, hate, sexual content, spam or other people’s private details. Post only photos that you have the right to share. Don’t accuse anyone in a post: send an anonymous report.',
  },
  {
    title: 'Reporting and blocking',
    text: 'You can report any post or comment, and block anyone. A post that three people report is hidden until an admin has looked at it. Admins can remove reported content that breaks these terms.',
  },
  {
    title: 'Report in good faith',
    text: 'Report only what you believe you saw. Admins may pass a report to the authorities. Shoalbook is not an emergency service: if someone is in danger, call the coast guard.',
  },
  {
    title: 'Research projects',
    text: 'Records that you add to a project go to the organisation that runs it, with your name and email.',
  },
  {
    title: 'A free service',
    text: 'Shoalbook is free and is provided as it is. It may sometimes be unavailable, so export your diary if you depend on it.',
  },
];

export const DATA_CREDITS: readonly TermsSection[] = [
  {
    title: 'Species',
    text: 'IDs and classification are those of the World Register of Marine Species (WoRMS Editorial Board, VLIZ), read from extracts published by OBIS, ICES, CalCOFI, NOAA AFSC, BOEM’s Marine Sensitivity project, CheckEM, and O’Hara and Butt et al.',
  },
  {
    title: 'Names',
    text: 'English names were checked against FAO ASFIS, Reef Life Survey, FishBase and CSIRO CAAB. The choice of species, their groups and many names were made with an AI model. Local names are unverified.',
  },
  {
    title: 'Zones and maps',
    text: 'Zones and their rules are supplied by the operator’s admins. Base maps are by Google.',
  },
  {
    title: 'Type and icons',
    text: 'Nunito and Inter (SIL Open Font License), and Phosphor Icons (MIT).',
  },
];
