import {identifyCard, type SideReading, STRONG_SCORE} from '../identity';

/** Below this, even a card's vocabulary cannot lift the confidence to MIN_CARD_CONFIDENCE, so the text is not read. */
export const MIN_READABLE_CONFIDENCE = 0.05;
/** A full team name, a league's or a game's phrase, or a famous athlete with another word of that sport. */
const CARD_VOCABULARY_LIKELIHOOD_RATIO = 19;
/** Nearly every card front has a word on it, and most objects that resemble a full-bleed card have none. */
const NO_TEXT_LIKELIHOOD_RATIO = 0.005;
const WORD_PATTERN = /[\p{L}\p{N}]{3}/u;

function getLikelihoodRatio(reading: SideReading): number {
  if (
    !reading.isPokemonBack &&
    !reading.lines.some(line => WORD_PATTERN.test(line.text))
  ) {
    return NO_TEXT_LIKELIHOOD_RATIO;
  }
  const {categoryScores} = identifyCard(reading, null);
  return Math.max(...Object.values(categoryScores)) >= STRONG_SCORE
    ? CARD_VOCABULARY_LIKELIHOOD_RATIO
    : 1;
}

/** Updates the detector's `confidence` that a front is a trading card with the text on it, by Bayes' rule. */
export function weighCardText(
  confidence: number,
  reading: SideReading,
): number {
  const cardWeight = confidence * getLikelihoodRatio(reading);
  return cardWeight / (cardWeight + (1 - confidence));
}
