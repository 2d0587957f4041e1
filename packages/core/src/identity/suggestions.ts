import {type Category, isSportsCategory} from './identity.schema';

const SPORTS_VARIANTS = [
  'Refractor',
  'Parallel',
  'Autograph',
  'Relic',
  'Holo',
  'Foil',
  'Short print',
];
const GAME_VARIANTS = [
  'Holo',
  'Reverse holo',
  'Foil',
  '1st edition',
  'Parallel',
  'Promo',
  'Autograph',
];

/** Returns the variants that a form offers for `category`. The field itself is free text. */
export function getSuggestedVariants(category: Category): readonly string[] {
  return isSportsCategory(category) ? SPORTS_VARIANTS : GAME_VARIANTS;
}

export const SUGGESTED_LANGUAGES: readonly string[] = [
  'English',
  'Japanese',
  'French',
  'German',
  'Italian',
  'Spanish',
  'Portuguese',
  'Korean',
  'Chinese',
  'Russian',
];
