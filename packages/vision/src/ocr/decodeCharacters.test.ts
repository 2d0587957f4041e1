import {expect, test} from 'vitest';
import {decodeCharacters} from './decodeCharacters';

const ALPHABET = ['', 'A', 'B', '：', ' '];
const BLANK = [1, 0, 0, 0, 0];
const LETTER_A = [0.1, 0.9, 0, 0, 0];
const LETTER_B = [0.3, 0, 0.7, 0, 0];

function decodeSteps(...steps: number[][]) {
  return decodeCharacters(new Float32Array(steps.flat()), ALPHABET);
}

test('collapses repeated steps but keeps letters that a blank separates', () => {
  expect(decodeSteps(LETTER_A, LETTER_A, BLANK, LETTER_A).text).toBe('AA');
});

test('returns the mean probability of the characters', () => {
  expect(decodeSteps(LETTER_A, BLANK, LETTER_B).confidence).toBeCloseTo(0.8);
});

test('restores a space that the blank outscores', () => {
  expect(decodeSteps(LETTER_A, [0.9, 0, 0, 0, 0.1], LETTER_B).text).toBe('A B');
  expect(decodeSteps(LETTER_A, [0.99, 0, 0, 0, 0.01], LETTER_B).text).toBe(
    'AB',
  );
});

test('converts full-width punctuation to ASCII', () => {
  expect(decodeSteps(LETTER_A, [0, 0, 0, 1, 0]).text).toBe('A:');
});

test('returns confidence 0 when every step is blank', () => {
  expect(decodeSteps(BLANK, BLANK)).toEqual({text: '', confidence: 0});
});
