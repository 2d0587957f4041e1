import {omit} from 'es-toolkit';
import {expect, test} from 'vitest';
import {buildIdentification} from '../../../test/support/factories';
import {
  applyCatalogEntry,
  convertCardToInputs,
  identityFormSchema,
  toggleVariant,
} from './identityForm';

const card = buildIdentification({
  variant: 'Refractor',
  slab: {company: 'BGS', grade: 9.5, certificateNumber: '0012'},
});
const inputs = convertCardToInputs(card);

test('an unedited form gives the same fields', () => {
  expect(identityFormSchema.parse(inputs)).toEqual(
    omit(card, ['confidence', 'candidates']),
  );
});

test('blank inputs become null, and the hidden inputs of a removed slab are ignored', () => {
  const slab = {company: 'none', grade: 'x', certificateNumber: ''};
  expect(
    identityFormSchema.parse({...inputs, year: '', setName: '  ', slab}),
  ).toMatchObject({year: null, setName: null, slab: null});
});

test('reports each invalid input at its path', () => {
  const {error} = identityFormSchema.safeParse({
    ...inputs,
    subjectName: ' ',
    year: '86',
    slab: {...inputs.slab, grade: 'ten'},
  });
  expect(error.issues.map(issue => issue.path.join('.'))).toEqual([
    'subjectName',
    'year',
    'slab.grade',
  ]);
});

test('a player entry keeps the printing, and a printing keeps the variant', () => {
  const player = buildIdentification({
    subjectName: 'Ada Vale',
    setName: null,
    year: null,
  });
  expect(applyCatalogEntry(inputs, player)).toMatchObject({
    subjectName: 'Ada Vale',
    year: '1986',
    setName: 'Fleer',
  });
  expect(
    applyCatalogEntry(inputs, {...player, setName: 'Larkspur'}),
  ).toMatchObject({year: '', setName: 'Larkspur', variant: 'Refractor'});
});

test('toggleVariant adds and removes one variant', () => {
  expect(toggleVariant('Holo', '1st edition')).toBe('Holo, 1st edition');
  expect(toggleVariant('Holo, 1st edition', 'Holo')).toBe('1st edition');
});
