import {createRandom} from '../random';
import type {CardDesign, CardTheme, Palette} from './CardDesign';

// prettier-ignore
export const PALETTES = {
  harbor: {dark: '#0b1f44', primary: '#1d63c9', accent: '#ff8a3d', light: '#fff3dc'},
  comet: {dark: '#1d0b3d', primary: '#7a2fd0', accent: '#ffc531', light: '#fff0f6'},
  verde: {dark: '#05332e', primary: '#0c9a76', accent: '#ffd84a', light: '#f2ffe9'},
  brick: {dark: '#22303f', primary: '#c4372c', accent: '#f0b63c', light: '#fbefd5'},
  ember: {dark: '#190f38', primary: '#a02a5e', accent: '#ffa42b', light: '#fff1cf'},
  glacier: {dark: '#0a2238', primary: '#167f9f', accent: '#7fe6ff', light: '#effcff'},
} as const satisfies Record<string, Palette>;

const THEMES: readonly CardTheme[] = [
  'baseball',
  'basketball',
  'hockey',
  'soccer',
  'fantasy',
  'fantasy',
];
const GIVEN_NAMES = ['Mateo', 'Darius', 'Anders', 'Tobias', 'Kenji', 'Rafael'];
const FAMILY_NAMES = ['Calloway', 'Whitlock', 'Valcourt', 'Okonde', 'Marlowe'];
const TEAM_NAMES = ['Harbor City Herons', 'Summit Comets', 'Northgate Lynx'];
const CREATURE_PREFIXES = ['Cinderwing', 'Duskveil', 'Stormcrest', 'Aurora'];
const SKIN_COLORS = ['#f1c29a', '#d99a6c', '#b5754a', '#7d4b2e'];
const SPORTS_BORDER_COLORS = [
  '#f7f6f2',
  '#f7f6f2',
  '#efe4c8',
  '#17181c',
  'silver-foil',
];
const GAME_BORDER_COLORS = ['#131217', '#f2cf3a', 'silver-foil', 'gold-foil'];

/** Returns a random, undamaged fictional card centered within 58/42. `overrides` replace the drawn values. */
export function createCardDesign(
  seed: number,
  overrides: Partial<CardDesign> = {},
): CardDesign {
  const random = createRandom(seed);
  const randomTheme = random.pickItem(THEMES);
  const theme = overrides.theme ?? randomTheme;
  const themeFields =
    theme === 'fantasy'
      ? {
          subjectName: `${random.pickItem(CREATURE_PREFIXES)} Phoenix`,
          teamName: 'Mythic Skyborn',
          frontBorderColor: random.pickItem(GAME_BORDER_COLORS),
          backBorderColor: random.pickItem(['#131217', '#16275c']),
          widthMm: 63,
          heightMm: 88,
          cornerRadiusMm: random.nextFloat(2.4, 3),
        }
      : {
          subjectName: `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(FAMILY_NAMES)}`,
          teamName: random.pickItem(TEAM_NAMES),
          frontBorderColor: random.pickItem(SPORTS_BORDER_COLORS),
          backBorderColor: random.pickItem(['#f7f6f2', '#d9c7a0', '#17181c']),
          widthMm: 63.5,
          heightMm: 88.9,
          cornerRadiusMm: 0,
        };
  return {
    seed,
    theme,
    ...themeFields,
    layout: random.pickItem(['modern', 'classic'] as const),
    year: random.nextInteger(1972, 2026),
    cardNumber: random.nextInteger(1, 180),
    palette: random.pickItem(Object.values(PALETTES)),
    skinColor: random.pickItem(SKIN_COLORS),
    borderWidthMm: random.nextFloat(2.4, 3.8),
    centering: {
      frontLeft: random.nextFloat(42, 58),
      frontTop: random.nextFloat(42, 58),
      backLeft: random.nextFloat(42, 58),
      backTop: random.nextFloat(42, 58),
    },
    defects: [],
    ...overrides,
  };
}
