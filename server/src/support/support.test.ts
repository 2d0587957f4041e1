import {afterAll, beforeEach, expect, test, vi} from 'vitest';
import {startSmtpSink} from '../../../dev/server/startSmtpSink';
import {
  createDevReceipt,
  createTestAccount,
  postReceipt,
} from '../../../test/support/accountRequests';
import {countUserRows} from '../../../test/support/databaseAssertions';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {createSmtpMailer} from '../mail/createSmtpMailer';
import {sendTicketJob} from './sendTicket.job';

const SUPPORT_EMAIL = 'support@example.com';
const messages: string[] = [];
const recordMessage = message => messages.push(message);
let smtpSink = await startSmtpSink(recordMessage);
const server = await startTestServer({
  environment: {SUPPORT_EMAIL},
  mailer: createSmtpMailer(smtpSink.url, SUPPORT_EMAIL),
});
afterAll(() => Promise.all([server.close(), smtpSink.close()]));

let user;
beforeEach(async () => {
  await server.runPendingJobs();
  messages.length = 0;
  user = await createTestUser(server);
});

const fileTicket = (fields = {}, client = user) =>
  client.sendRequest('POST', '/support', {
    subject: 'Wrong year',
    message: 'It is from 1987.',
    ...fields,
  });

async function receiveHeaders() {
  await server.runPendingJobs();
  expect(messages).toHaveLength(1);
  const lines = messages[0]
    .split('\r\n\r\n')[0]
    .replace(/\r\n\s/g, ' ')
    .split('\r\n');
  return Object.fromEntries(lines.map(line => line.split(/: (.*)/, 2)));
}

test('a ticket filed while SMTP is down arrives once when it is back', async () => {
  await smtpSink.close();
  const {status, body: ticket} = await fileTicket();
  await server.runPendingJobs();
  smtpSink = await startSmtpSink(
    recordMessage,
    Number(new URL(smtpSink.url).port),
  );
  expect([status, messages]).toEqual([200, []]);

  // Skips the retry's backoff. The worker unlocks a failed job asynchronously, and a locked job is not rescheduled.
  await vi.waitUntil(
    async () => {
      const {rowCount} = await server.pool.query(
        'SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at := now()) FROM graphile_worker.jobs WHERE attempts > 0',
      );
      return rowCount === 1;
    },
    {timeout: 60_000},
  );
  expect(await receiveHeaders()).toMatchObject({
    To: SUPPORT_EMAIL,
    Subject: '[NORMAL] Wrong year',
  });
  await sendTicketJob.run(server.dependencies, {ticketId: ticket.id});
  expect(messages).toEqual([expect.stringContaining('It is from 1987.')]);
});

test('a line break in the subject adds no header', async () => {
  await fileTicket({subject: 'Help\r\nCc: other@example.com\nX-Extra: 1'});
  const headers = await receiveHeaders();
  expect(headers.Subject).toBe(
    '[NORMAL] Help Cc: other@example.com X-Extra: 1',
  );
  expect(headers).not.toHaveProperty('Cc');
  expect(headers).not.toHaveProperty('X-Extra');
});

test.each([
  ['basic', 'priority'],
  ['pro', 'vip'],
])(
  "the %s plan gives priority %s, whatever the client's",
  async (plan, priority) => {
    await postReceipt(user, createDevReceipt(plan));
    expect((await fileTicket({priority: 'normal'})).body).toMatchObject({
      userId: user.userId,
      priority,
    });
    expect((await receiveHeaders()).Subject).toBe(
      `[${priority.toUpperCase()}] Wrong year`,
    );
  },
);

test('an anonymous user can give a reply address', async () => {
  await fileTicket({replyEmail: ' Sam@Example.com '});
  expect((await receiveHeaders())['Reply-To']).toBe('sam@example.com');
});

test("an account's own address is its reply address", async () => {
  const account = await createTestAccount(server);
  await fileTicket({replyEmail: ''}, account.user);
  expect((await receiveHeaders())['Reply-To']).toBe(account.credentials.email);
});

test.each([
  ['Enter a subject.', {subject: ' '}],
  ['Use at most 5000 characters.', {message: 'a'.repeat(5001)}],
  [
    'Enter a valid e-mail address.',
    {replyEmail: 'a@example.com\r\nCc: b@example.com'},
  ],
])('refuses a ticket with "%s" and stores nothing', async (message, fields) => {
  expect(await fileTicket(fields)).toMatchObject({
    status: 400,
    body: {error: {message}},
  });
  expect(await countUserRows(server, 'support_tickets', user.userId)).toBe(0);
});

test('the eleventh ticket in an hour is refused', async () => {
  await Promise.all(Array.from({length: 10}, () => fileTicket()));
  expect((await fileTicket()).status).toBe(429);
});
