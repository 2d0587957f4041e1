import type {CardIdentity, Category, Identification} from '@mintgauge/core';
import type {CardSet} from './facts/parseFacts';

export interface NameCandidate {
  text: string;
  /** Estimated probability that `text` is exactly the card's name. */
  confidence: number;
}

/** What one category's rules find on a card. Lists hold alternative readings, best first. */
export interface CardFields extends Pick<
  CardIdentity,
  'year' | 'setName' | 'manufacturer' | 'variant' | 'language'
> {
  names: NameCandidate[];
  /** As printed, such as "028/132" or "LOB-EN070". */
  cardNumbers: string[];
  setCodes: string[];
  /** Sets that fit the printed year, set size or frame of a card without a legible set code. */
  likelySets: CardSet[];
  /** The eight digits at the bottom left of a Yu-Gi-Oh! card, the same in every language. */
  passcodes: string[];
  serialNumber: string | null;
  isRookie: boolean;
  /** Whether the card prints the nickname of a North American league's team. */
  hasTeamName: boolean;
}

export const EMPTY_FIELDS: CardFields = {
  names: [],
  year: null,
  setName: null,
  manufacturer: null,
  variant: null,
  language: null,
  cardNumbers: [],
  setCodes: [],
  likelySets: [],
  passcodes: [],
  serialNumber: null,
  isRookie: false,
  hasTeamName: false,
};

/** What the card itself says, with the evidence that a catalog lookup weighs. */
export interface CardReading {
  identification: Identification;
  fields: CardFields;
  categoryScores: Record<Category, number>;
  /** The front read as a card of any game, when its wording hardly tells the category. */
  alternativeGameFields: CardFields | null;
}
