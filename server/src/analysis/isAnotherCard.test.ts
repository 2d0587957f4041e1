import {expect, test} from 'vitest';
import {buildIdentification} from '../../../test/support/factories';
import {isAnotherCard} from './isAnotherCard';

test.each([
  ['Ken Griffey Jr.', {subjectName: 'Ronald Acuña Jr.'}, true],
  ['Charizard ex', {subjectName: 'Mew ex'}, true],
  ['Clayton Kershaw', {subjectName: 'CLAYTONKERSHOW'}, false],
  ['Pelé', {subjectName: 'PELE'}, false],
  ['Mew', {subjectName: 'Mew ex'}, false],
  ['Pikachu', {subjectName: 'ピカチュウ', cardNumber: '25'}, false],
  ['Pikachu', {subjectName: 'Charizard', confidence: 0.79}, false],
])('%s scanned as %o gives %s', (name, scan, expected) => {
  expect(
    isAnotherCard(
      {subject_name: name, card_number: '25', confidence: 1},
      buildIdentification(scan),
    ),
  ).toBe(expected);
});
