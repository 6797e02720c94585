/** The colour tokens. tailwind.config.ts turns each into a class. */

const FILLS = { blueFill: '#0072EF', redFill: '#ED0D00', onFill: '#FFFFFF' };

export const PALETTES = {
  dark: {
    ...FILLS,
    page: '#1C1C1E',
    card: '#2C2C2E',
    control: '#3A3A3C',
    highlight: '#1B3552',
    main: '#FFFFFF',
    muted: '#A3A3A7',
    blue: '#55A7FF',
    green: '#34C759',
    orange: '#FF9500',
    red: '#FF7B73',
    redTint: '#412E2E',
    purple: '#9D9CE7',
  },
  light: {
    ...FILLS,
    page: '#F2F2F7',
    card: '#FFFFFF',
    control: '#E5E5EA',
    highlight: '#DBEAFD',
    main: '#000000',
    muted: '#66666A',
    blue: '#0063D0',
    green: '#1F7635',
    orange: '#975800',
    red: '#CF0B00',
    redTint: '#FDE7E6',
    purple: '#5856D6',
  },
};

export type ColorScheme = keyof typeof PALETTES;
export type ColorToken = keyof typeof PALETTES.dark;
export type Palette = Record<ColorToken, string>;
