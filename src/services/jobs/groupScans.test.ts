import {expect, test} from 'vitest';
import {groupScans} from './groupScans';
import {QUEUED_STATE} from './PendingJob';
import {groupForReview} from './reviewGroups';

function buildCard(id, fields = {}) {
  return {
    id,
    createdAt: '0',
    confidence: 1,
    candidates: [],
    estimatedValue: null,
    quantity: 1,
    ...fields,
  };
}

function buildJob(id, fields = {}) {
  return {
    ...QUEUED_STATE,
    id,
    kind: 'identify',
    cardId: null,
    batchId: 'batch',
    createdAt: '1',
    localImagePaths: ['front'],
    outcome: null,
    ...fields,
  };
}

function buildFinishedJob(cardId, fields = {}) {
  return buildJob(cardId, {
    state: 'done',
    outcome: {status: 'ok', cardId},
    ...fields,
  });
}

test('lists a batch as one entry, each other card once, and no saved card', () => {
  const entries = groupScans(
    [
      buildFinishedJob('first'),
      buildFinishedJob('second'),
      buildFinishedJob('saved'),
      buildFinishedJob('also saved', {batchId: 'saved batch'}),
      buildFinishedJob('single', {batchId: null, createdAt: '2'}),
      buildJob('queued', {batchId: null, createdAt: '3'}),
    ],
    [
      buildCard('first', {estimatedValue: 0.1}),
      buildCard('second', {estimatedValue: 0.2}),
      buildCard('single'),
      buildCard('synced'),
    ],
  );

  expect(entries.map(entry => entry.id)).toEqual([
    'queued',
    'single',
    'batch',
    'synced',
  ]);
  expect(entries[2]).toMatchObject({
    scans: [{id: 'first'}, {id: 'second'}],
    totalValue: 0.3,
    mostValuableCardId: 'second',
  });
});

test('reviews refused and uncertain scans first, then cards by value, then waiting jobs', () => {
  const cards = [
    buildCard('unpriced'),
    buildCard('cheap', {estimatedValue: 1}),
    buildCard('valuable', {estimatedValue: 90}),
    buildCard('unknown', {confidence: 0}),
    buildCard('ambiguous', {candidates: [{}, {}], estimatedValue: 5}),
  ];
  const [batch] = groupScans(
    [
      buildJob('queued'),
      buildJob('without credit', {state: 'failed', failureKind: 'no_credit'}),
      ...cards.map(card => buildFinishedJob(card.id)),
      buildJob('refused', {state: 'done', outcome: {status: 'no_card'}}),
    ],
    cards,
  );

  expect(
    groupForReview(batch.scans).map(({group, scans}) => [
      group,
      scans.map(scan => scan.id),
    ]),
  ).toEqual([
    ['uncertain', ['refused', 'ambiguous', 'unknown']],
    ['ready', ['valuable', 'cheap', 'unpriced']],
    ['waiting', ['queued', 'without credit']],
  ]);
});
