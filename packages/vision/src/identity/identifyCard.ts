import {type Category, isSportsCategory, MESSAGES} from '@mintgauge/core';
import type {CardReading} from './CardReading';
import type {CardLine, SideReading} from './SideReading';

const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['pokemon', /pok[eé]mon|weakness|retreat|nintendo/i],
  ['yugioh', /konami|takahashi|atk\s?\/|(spell|trap) ?card/i],
  ['mtg', /wizards|gathering|deckmaster|creature|artifact|sorcery|mana/i],
  ['baseball', /baseball|mlb|pitch|outfield|shortstop|rbi/i],
  ['basketball', /basketball|nba|rebound/i],
  ['hockey', /hockey|nhl/i],
  ['soccer', /soccer|uefa|fifa/i],
  ['football', /football|nfl|touchdown/i],
];
const PERSON_NAME_PATTERN = /^\p{Lu}[\p{L}.'-]+( \p{Lu}[\p{L}.'-]+){1,2}$/u;

function findNameLine(
  category: Category,
  lines: CardLine[],
): CardLine | undefined {
  if (!isSportsCategory(category)) {
    return lines.find(line => line.centerY < 0.12 && line.text.length > 3);
  }
  return lines
    .filter(line => PERSON_NAME_PATTERN.test(line.text))
    .sort((first, second) => second.heightMm - first.heightMm)[0];
}

/** Combines the text of a card's sides into its identity. */
export function identifyCard(
  front: SideReading,
  back: SideReading | null,
): CardReading {
  const lines = [...front.lines, ...(back?.lines ?? [])];
  const text = lines.map(line => line.text).join('\n');
  const category =
    CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ??
    'other_sport';
  const nameLine = findNameLine(category, lines);
  return {
    identification: {
      category,
      subjectName:
        nameLine?.text
          .toLowerCase()
          .replace(/(^| )\p{L}/gu, initial => initial.toUpperCase()) ??
        MESSAGES.unknownCard,
      year: null,
      setName: null,
      manufacturer: null,
      cardNumber: null,
      variant: null,
      language: null,
      serialNumber: null,
      slab: null,
      confidence: (nameLine?.confidence ?? 0) * 0.75,
      candidates: [],
    },
  };
}
