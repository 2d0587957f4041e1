import {randomUUID} from 'node:crypto';
import {CREDIT_PERIOD_MS} from '@mintgauge/core';
import sharp from 'sharp';
import {afterAll, beforeEach, describe, expect, test} from 'vitest';
import {
  countUserRows,
  expectConsistentImages,
} from '../../../test/support/databaseAssertions';
import {
  buildIdentification,
  buildMeasurements,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {AnalyzerBusyError} from '../analyzer/CardAnalyzer';

const server = await startTestServer();
let user;
beforeEach(async () => {
  server.analyzer.resetState();
  user = await createTestUser(server);
});
afterAll(() => server.close());

const getEntitlement = async () =>
  (await user.sendRequest('GET', '/entitlements')).body;
const overrideReply = overrides => reply => ({...reply, ...overrides});
const enqueueIdentification = overrides =>
  server.analyzer.enqueueOutcomes(
    overrideReply({identification: buildIdentification(overrides)}),
  );

async function expectGradeCount(expectedCount) {
  expect((await getEntitlement()).gradesUsed).toBe(expectedCount);
  expect(await countUserRows(server, 'grade_reports', user.userId)).toBe(
    expectedCount,
  );
}

describe('a successful analysis', () => {
  test("stores an unsaved card and a report with the server's grade and the rectified images", async () => {
    const {card, report, entitlement} = await user.scanCard('grade');
    expect(card).toMatchObject({
      ...buildIdentification(),
      savedAt: null,
      quantity: 1,
      frontImageId: report.frontImageId,
    });
    expect(report).toMatchObject({
      ...buildMeasurements(),
      cardId: card.id,
      overall: 8.5,
      centeringScore: 9,
      centeringFrontLR: '55/45',
      centeringBackTB: '60/40',
    });
    expect(entitlement).toMatchObject({
      plan: 'free',
      gradesUsed: 1,
      gradesAllowed: 2,
    });
    const image = await (await fetch(report.backImageUrl)).arrayBuffer();
    expect((await sharp(image).metadata()).width).toBe(
      report.geometry.back.imageWidthPixels,
    );
  });

  test('identifies from the front alone with no credit left', async () => {
    await user.scanCard('grade');
    await user.scanCard('grade');
    expect(await user.requestAnalysis('grade')).toMatchObject({
      status: 402,
      body: {error: {code: 'no_credit'}},
    });
    const [frontId] = await user.uploadPhotoPair();
    expect(
      await user.scanCard('identify', {imageIds: [frontId]}),
    ).toMatchObject({card: {backImageUrl: null}, report: null});
    expect(
      (await user.requestAnalysis('grade', {imageIds: [frontId]})).status,
    ).toBe(400);
  });

  test('counts in a new period after several were missed', async () => {
    const {entitlement} = await user.scanCard('grade');
    server.clock.advanceTime(3.5 * CREDIT_PERIOD_MS);
    const periodEnd = new Date(
      Date.parse(entitlement.periodEnd) + 3 * CREDIT_PERIOD_MS,
    ).toISOString();
    expect(await getEntitlement()).toMatchObject({gradesUsed: 0, periodEnd});
    expect((await user.scanCard('grade')).entitlement).toMatchObject({
      gradesUsed: 1,
      periodEnd,
    });
  });

  test('holds no database connection while the analyzer runs', async () => {
    let busyConnectionCount;
    server.analyzer.enqueueOutcomes(reply => {
      busyConnectionCount = server.pool.totalCount - server.pool.idleCount;
      return reply;
    });
    await user.scanCard('grade');
    expect(busyConnectionCount).toBe(0);
  });

  test('stores one report for twenty concurrent grades with one credit left', async () => {
    await user.scanCard('grade');
    const imageIds = await user.uploadPhotoPair();
    const responses = await Promise.all(
      Array.from({length: 20}, () => user.requestAnalysis('grade', {imageIds})),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([
      200,
      ...Array(19).fill(402),
    ]);
    await expectGradeCount(2);
    await expectConsistentImages(server);
    expect(await countUserRows(server, 'images', user.userId)).toBe(10);
  });
});

describe('an analysis with no report', () => {
  const rejection = {status: 'image_rejected', side: 'back', reason: 'blurred'};

  test.each([
    [{status: 'no_card'}, {status: 'no_card'}],
    [{status: 'no_card'}, overrideReply({cardConfidence: 0.49})],
    [rejection, rejection],
  ])('answers %o and uses no credit', async (expectedBody, outcome) => {
    server.analyzer.enqueueOutcomes(outcome);
    expect((await user.requestAnalysis('grade')).body).toEqual(expectedBody);
    await expectGradeCount(0);
  });

  test.each([
    ['an error', new Error('worker crashed')],
    [
      'a score out of range',
      overrideReply({measurements: buildMeasurements({edges: 11})}),
    ],
    ['missing measurements', overrideReply({measurements: null})],
  ])(
    'retries %s once, and a failure can be repeated under its key',
    async (_description, failure) => {
      server.analyzer.enqueueOutcomes(failure, failure, failure);
      expect(
        (await user.requestAnalysis('grade', {idempotencyKey: 'job'})).status,
      ).toBe(502);
      expect(server.analyzer.requests).toHaveLength(2);
      await expectGradeCount(0);
      await user.scanCard('grade', {idempotencyKey: 'job'});
      await expectGradeCount(1);
    },
  );

  test('answers 503 with Retry-After when the queue is full', async () => {
    server.analyzer.enqueueOutcomes(new AnalyzerBusyError(7));
    const {status, headers} = await user.requestAnalysis('grade');
    expect([status, headers.get('retry-after')]).toEqual([503, '7']);
  });
});

describe('the idempotency key', () => {
  const idempotencyKey = 'job';

  test('gives overlapping repeats one result, even on the last credit', async () => {
    await user.scanCard('grade');
    const imageIds = await user.uploadPhotoPair();
    const results = await Promise.all(
      Array.from({length: 12}, () =>
        user.scanCard('grade', {imageIds, idempotencyKey}),
      ),
    );
    expect(new Set(results.map(({report}) => report.id)).size).toBe(1);
    await expectGradeCount(2);
    await expectConsistentImages(server);
  });

  test('needs neither the uploads nor the analyzer for a repeat, and answers 410 once the card is deleted', async () => {
    const result = await user.scanCard('grade', {idempotencyKey});
    const repeat = {idempotencyKey, imageIds: [randomUUID(), randomUUID()]};
    expect(await user.scanCard('grade', repeat)).toEqual(result);
    await user.sendRequest('DELETE', `/cards/${result.card.id}`);
    expect((await user.requestAnalysis('grade', repeat)).status).toBe(410);
    expect(server.analyzer.requests).toHaveLength(1);
  });
});

describe('scanning an existing card', () => {
  test('appends a report, keeps the card, and names another card in the photos', async () => {
    const {card} = await user.scanCard('grade');
    const folder = (
      await user.sendRequest('POST', '/folders', {name: 'Rookies'})
    ).body;
    const saved = await user.sendRequest('PATCH', `/cards/${card.id}`, {
      folderId: folder.id,
      savedAt: card.createdAt,
    });
    enqueueIdentification({subjectName: 'Larry Bird', cardNumber: '9'});
    const regrade = await user.scanCard('grade', {cardId: card.id});
    expect(regrade).toMatchObject({
      card: saved.body,
      mismatchedSubjectName: 'Larry Bird',
    });
    await expectGradeCount(2);
  });

  test('discarding a regrade removes only its report and images', async () => {
    const first = await user.scanCard('grade');
    const options = {cardId: first.card.id, idempotencyKey: 'regrade'};
    const {report, mismatchedSubjectName} = await user.scanCard(
      'grade',
      options,
    );
    expect(mismatchedSubjectName).toBeNull();
    expect(
      (await user.sendRequest('DELETE', `/reports/${report.id}`)).status,
    ).toBe(204);
    await expectConsistentImages(server);
    expect(await countUserRows(server, 'grade_reports', user.userId)).toBe(1);
    expect((await fetch(report.frontImageUrl)).status).toBe(404);
    expect((await fetch(first.report.frontImageUrl)).status).toBe(200);
    expect((await user.requestAnalysis('grade', options)).status).toBe(410);
  });

  test("a card with no back displays a report's back for as long as one exists", async () => {
    const [frontId] = await user.uploadPhotoPair();
    const cardId = (await user.scanCard('identify', {imageIds: [frontId]})).card
      .id;
    const first = await user.scanCard('grade', {cardId});
    const second = await user.scanCard('grade', {cardId});
    const getBackImageId = async () =>
      (await user.sendRequest('GET', `/cards/${cardId}`)).body.backImageId;
    expect(await getBackImageId()).toBe(first.report.backImageId);
    await user.sendRequest('DELETE', `/reports/${first.report.id}`);
    expect(await getBackImageId()).toBe(second.report.backImageId);
    await user.sendRequest('DELETE', `/reports/${second.report.id}`);
    expect(await getBackImageId()).toBeNull();
    await expectConsistentImages(server);
  });

  test.each([
    {isConfirmed: false, expectedSetName: 'Fleer'},
    {isConfirmed: true, expectedSetName: 'Fleer Premier'},
  ])(
    'adding the back fills the gaps, and with isConfirmed=$isConfirmed the set is $expectedSetName',
    async ({isConfirmed, expectedSetName}) => {
      const imageIds = await user.uploadPhotoPair();
      enqueueIdentification({
        year: null,
        cardNumber: null,
        setName: 'Fleer Premier',
      });
      const {card} = await user.scanCard('identify', {imageIds: [imageIds[0]]});
      if (isConfirmed) {
        await user.sendRequest('PATCH', `/cards/${card.id}`, {
          setName: card.setName,
        });
      }
      const completed = (
        await user.scanCard('identify', {imageIds, cardId: card.id})
      ).card;
      expect(completed).toMatchObject({
        year: 1986,
        cardNumber: '57',
        setName: expectedSetName,
        frontImageId: card.frontImageId,
      });
      await expectConsistentImages(server);
      expect((await fetch(completed.backImageUrl)).status).toBe(200);
    },
  );
});
