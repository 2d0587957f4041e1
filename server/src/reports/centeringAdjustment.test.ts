import {afterAll, expect, test} from 'vitest';
import {expectConsistentImages} from '../../../test/support/databaseAssertions';
import {SIDE_GEOMETRY} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';

const server = await startTestServer();
afterAll(() => server.close());

const MEASURED_LINES = SIDE_GEOMETRY.centeringLines;
const OFF_CENTER_AXIS = {
  outerStart: 0.04,
  innerStart: 0.115,
  innerEnd: 0.935,
  outerEnd: 0.96,
};

function adjustFront(user, report, leftRight = OFF_CENTER_AXIS) {
  return user.sendRequest('POST', `/reports/${report.id}/adjustments`, {
    front: {...MEASURED_LINES, leftRight},
    back: MEASURED_LINES,
  });
}

async function listReportIds(user) {
  return (await user.sendRequest('GET', '/sync')).body.reports.map(
    ({id}) => id,
  );
}

test('stores one new report from the adjusted lines and uses no credit, even when repeated', async () => {
  const user = await createTestUser(server);
  const {report} = await user.scanCard('grade');
  const {body} = await adjustFront(user, report);

  expect(body).toMatchObject({
    isOwnerAdjusted: true,
    centeringFrontLR: '75/25',
    centeringScore: 6,
    overall: 7,
    edges: report.edges,
    psaGradeRange: {maxGrade: 6},
    explanation: expect.stringContaining('75/25'),
  });
  expect(body.createdAt > report.createdAt).toBe(true);
  expect((await adjustFront(user, report)).body.id).toBe(body.id);
  expect(await listReportIds(user)).toEqual([report.id, body.id]);
  expect((await user.sendRequest('GET', '/entitlements')).body.gradesUsed).toBe(
    1,
  );
});

test("refuses crossed lines and another user's report", async () => {
  const user = await createTestUser(server);
  const {report} = await user.scanCard('grade');
  expect(
    (await adjustFront(user, report, {...OFF_CENTER_AXIS, innerStart: 0.01}))
      .status,
  ).toBe(400);
  expect((await adjustFront(await createTestUser(server), report)).status).toBe(
    404,
  );
  expect(await listReportIds(user)).toEqual([report.id]);
});

test('deleting an adjustment keeps the shared images, and deleting a regrade deletes its adjustments', async () => {
  const user = await createTestUser(server);
  const {card, report} = await user.scanCard('grade');
  const {report: regrade} = await user.scanCard('grade', {cardId: card.id});

  await user.sendRequest(
    'DELETE',
    `/reports/${(await adjustFront(user, regrade)).body.id}`,
  );
  await server.runPendingJobs();
  expect(await server.listImageFiles()).toContain(regrade.frontImageId);

  await adjustFront(user, regrade);
  await user.sendRequest('DELETE', `/reports/${regrade.id}`);
  await server.runPendingJobs();
  expect(await listReportIds(user)).toEqual([report.id]);
  expect(await server.listImageFiles()).not.toContain(regrade.frontImageId);
  await expectConsistentImages(server);
});
