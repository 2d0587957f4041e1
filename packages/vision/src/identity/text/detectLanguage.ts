import {type CardLine, joinLines} from '../SideReading';
import {splitWords} from './textKeys';

/** The codes that game cards print after their set code. */
export const LANGUAGES_BY_CODE: Record<string, string> = {
  EN: 'English',
  FR: 'French',
  DE: 'German',
  IT: 'Italian',
  SP: 'Spanish',
  ES: 'Spanish',
  PT: 'Portuguese',
  JP: 'Japanese',
  KR: 'Korean',
  RU: 'Russian',
  CS: 'Chinese',
  CT: 'Chinese',
};

// Function words and frame labels that no other listed language shares.
const WORDS_BY_LANGUAGE = Object.entries({
  English:
    'THIS YOUR YOU THAT WITH FROM WHEN CARD AND WEAKNESS RETREAT ITS EACH SPELL TRAP EFFECT',
  French:
    'VOTRE VOUS CETTE LES DU UNE EST SUR AUX DANS AVEC CARTE FAIBLESSE RETRAITE EFFET MAGIE PIEGE PV NIVEAU PLACEZ',
  German:
    'DER DAS UND EINE EINEN DEINE DEINES DIESE KARTE MIT VON KREATUR SCHWACHE RUCKZUG AUFLAGE EFFEKT KP',
  Italian:
    'QUESTA QUESTO TUO TUA CHE DELLA PUOI GLI DEBOLEZZA RITIRATA EDIZIONE EFFETTO TRAPPOLA',
  Spanish:
    'LOS LAS PUEDES CUANDO HACE DEBILIDAD EDICION EFECTO TRAMPA MONSTRUO',
  Portuguese:
    'VOCE SEU SUA UMA NAO FRAQUEZA RECUO EDICAO EFEITO ARMADILHA MONSTRO',
}).map(([language, words]) => ({language, words: new Set(words.split(' '))}));
const JAPANESE_CHARACTER_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/g;
// Icons and artwork are now and then read as a few such characters.
const JAPANESE_CHARACTERS_PER_WORD = 3;

/** Returns the language with the most evidence in `lines`, or null without any. */
export function detectLanguage(lines: CardLine[]): string | null {
  const text = joinLines(lines);
  const printedWords = [...new Set(splitWords(text))];
  const japaneseCharacterCount = new Set(text.match(JAPANESE_CHARACTER_PATTERN))
    .size;
  const [best] = [
    ...WORDS_BY_LANGUAGE.map(({language, words}) => ({
      language,
      score: printedWords.filter(word => words.has(word)).length,
    })),
    {
      language: 'Japanese',
      score: japaneseCharacterCount / JAPANESE_CHARACTERS_PER_WORD,
    },
  ].sort((first, second) => second.score - first.score);
  // One foreign word can be part of an artist's name.
  return best.score > 1 || (best.score === 1 && best.language === 'English')
    ? best.language
    : null;
}
