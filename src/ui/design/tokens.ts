export const lightColors = {
  desk: '#FAF9F5',
  raised: '#FFFFFF',
  paper: '#FFF9D6',
  rule: '#CFDDE0',
  hairline: '#E2E0D8',
  outline: '#85888F',
  margin: '#E5968C',
  ink: '#1D2230',
  inkSoft: '#5A5F6B',
  pen: '#1F4BB0',
  penWash: '#E8EDF9',
  binding: '#4A1F1C',
  onBinding: '#FFF9D6',
  onBindingSoft: '#D9BDB2',
  bindingHover: 'rgba(255, 249, 214, 0.12)',
  primary: '#4A1F1C',
  onPrimary: '#FFF9D6',
  danger: '#B3261E',
  dangerWash: '#FBECE9',
  highlight: '#FFE566',
  hover: 'rgba(29, 34, 48, 0.05)',
  pressed: 'rgba(29, 34, 48, 0.1)',
  scrim: 'rgba(21, 23, 28, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  desk: '#15171C',
  raised: '#20232A',
  paper: '#24231A',
  rule: '#363C3E',
  hairline: '#2E323A',
  outline: '#767A82',
  margin: '#7A3F3A',
  ink: '#EEEBDD',
  inkSoft: '#A9A89E',
  pen: '#9DB9FF',
  penWash: '#1E2740',
  binding: '#2B1614',
  onBinding: '#FFF9D6',
  onBindingSoft: '#C4A99F',
  bindingHover: 'rgba(255, 249, 214, 0.1)',
  primary: '#F2DF84',
  onPrimary: '#24231A',
  danger: '#FF9C92',
  dangerWash: '#38201F',
  highlight: '#5C5010',
  hover: 'rgba(238, 235, 221, 0.06)',
  pressed: 'rgba(238, 235, 221, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 6, sheet: 12 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
/** From this window width, the list stands beside the entry. */
export const WIDE = 720;
/** The widest that a column of text or settings grows. */
export const READING_WIDTH = 640;
export const SHADOW = '0 8px 32px rgba(0, 0, 0, 0.24)';

export const HEADING_FONT = 'Bitter-SemiBold';

export const typography = {
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: HEADING_FONT, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: HEADING_FONT, fontSize: 15, lineHeight: 20 },
  note: { fontSize: 17, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
} as const;
