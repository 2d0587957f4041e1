export interface RecognizedText {
  text: string;
  /** Mean probability of the characters; 0 for empty text. */
  confidence: number;
}

const BLANK_INDEX = 0;
// The model was trained mostly on Chinese, so a word gap rarely wins over the blank. Inside words it stays under 1%.
const MIN_SPACE_PROBABILITY = 0.04;

/**
 * Greedy CTC decoding. `probabilities` has one row per time step and one column per entry of `alphabet`,
 * whose first entry is the blank and whose last is the space.
 */
export function decodeCharacters(
  probabilities: Float32Array,
  alphabet: readonly string[],
): RecognizedText {
  const spaceIndex = alphabet.length - 1;
  let text = '';
  let previousIndex = BLANK_INDEX;
  let spaceProbability = 0;
  let probabilitySum = 0;
  let characterCount = 0;
  for (
    let offset = 0;
    offset < probabilities.length;
    offset += alphabet.length
  ) {
    let bestIndex = BLANK_INDEX;
    for (let index = 1; index <= spaceIndex; index++) {
      if (probabilities[offset + index] > probabilities[offset + bestIndex]) {
        bestIndex = index;
      }
    }
    if (bestIndex === BLANK_INDEX || bestIndex === spaceIndex) {
      spaceProbability = Math.max(
        spaceProbability,
        probabilities[offset + spaceIndex],
      );
    } else if (bestIndex !== previousIndex) {
      text += spaceProbability >= MIN_SPACE_PROBABILITY ? ' ' : '';
      text += alphabet[bestIndex];
      spaceProbability = 0;
      probabilitySum += probabilities[offset + bestIndex];
      characterCount++;
    }
    previousIndex = bestIndex;
  }
  return {
    // NFKC turns the model's full-width punctuation and letters into ASCII.
    text: text.normalize('NFKC').trim(),
    confidence: characterCount === 0 ? 0 : probabilitySum / characterCount,
  };
}
