import {expect, onTestFinished, test} from 'vitest';
import {createTestAccount} from '../../../test/support/accountRequests';
import {startTestServer} from '../../../test/support/startTestServer';
import {createLogger} from './createLogger';

test('logs of requests, jobs and their failures are JSON with request ids and no token, signature, password or e-mail address', async () => {
  const logLines = [];
  const logger = createLogger('debug', {write: line => logLines.push(line)});
  const mailer = {
    async sendMail({to}) {
      throw Object.assign(new Error(`550 <${to}> is unknown`), {
        rejected: [to],
      });
    },
  };
  const server = await startTestServer({logger, mailer});
  onTestFinished(server.close);

  const {user, credentials} = await createTestAccount(server);
  const {email} = credentials;
  const login = await user.sendRequest('POST', '/auth/login', credentials);
  await user.sendRequest('POST', '/auth/password-reset', {email});
  await server.runPendingJobs();
  await user.sendRequest('GET', `/users/${email}?token=${user.token}`);
  server.analyzer.enqueueOutcomes(
    Object.assign(new Error(`Refused ${email}`), {detail: user.token}),
  );
  const {card} = await user.scanCard();
  await fetch(card.frontImageUrl);
  logger.warn(`Reply was already sent in ${card.frontImageUrl}`);
  // PostgreSQL's error for a violated check holds the whole row.
  await server.pool.query(
    'ALTER TABLE users ADD CHECK (email IS NULL) NOT VALID',
  );
  const failure = await user.sendRequest('POST', '/auth/register', {
    ...credentials,
    email: `2${email}`,
  });

  expect(logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      reqId: failure.headers.get('x-request-id'),
      msg: 'Request failed',
    }),
  );
  const log = logLines.join('');
  expect(log).toContain('Refused [e-mail]');
  expect(log).toContain('550 <[e-mail]> is unknown');
  for (const secret of [
    user.token,
    login.body.token,
    card.frontImageUrl.split('signature=')[1],
    '$argon2',
    ...Object.values(credentials),
  ]) {
    expect(log).not.toContain(secret);
  }
});
