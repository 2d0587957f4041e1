import type {MailMessage} from '../../server/src/mail/Mailer';
import {createTestAccount} from '../support/accountRequests';
import type {TestServer} from '../support/startTestServer';
import {
  expect,
  getButton,
  getDialogButton,
  getField,
  getHeading,
  getVisibleText,
  goBack,
  openAccountTab,
  startAnonymously,
  startWithUsedGrades,
  submitSampleCard,
  test,
} from './support';

const messages: MailMessage[] = [];
test.use({
  serverOverrides: {
    environment: {SUPPORT_EMAIL: 'support@example.com'},
    mailer: {
      async sendMail(message) {
        messages.push(message);
      },
    },
  },
});

async function receiveMessage(server: TestServer) {
  await server.runPendingJobs();
  return messages.pop()!;
}

test('an anonymous user is offered an e-mail after the first save and before signing out', async ({
  page,
}) => {
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await getButton(page, 'Save to collection').click();
  await getDialogButton(page, 'Save').click();
  const offer = getButton(page, /^Link an e-mail/);
  await expect(offer).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(offer).toBeHidden();

  await goBack(page);
  await openAccountTab(page);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Link an e-mail first').click();
  await getField(page, 'E-mail').fill(' Sam@Example.com');
  await getField(page, 'Password').fill('correct horse');
  await getButton(page, 'Link e-mail').click();
  await expect(getVisibleText(page, 'sam@example.com')).toBeVisible();
});

test("a forgotten password is reset by code, and the anonymous user's card follows", async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 401/);
  const account = await createTestAccount(server);
  await startWithUsedGrades(page, server, 1);
  await openAccountTab(page);
  await getButton(page, /^Sign in to your account/).click();
  await getField(page, 'E-mail').fill(account.credentials.email);
  await getField(page, 'Password').fill('wrong');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("don't match");

  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();
  await getField(page, 'Code').fill(
    (await receiveMessage(server)).text.match(/\d{8}/)![0],
  );
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();

  await openAccountTab(page);
  await expect(getVisibleText(page, account.credentials.email)).toBeVisible();
  const {rows} = await server.pool.query('SELECT user_id FROM cards');
  expect(rows).toEqual([{user_id: account.user.userId}]);
});

test('changing the password keeps the session, and a revoked session returns to Sign-in', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 401/);
  await page.goto('/');
  await expect(getButton(page, 'Forgot password?')).toBeVisible();
  await getButton(page, 'Create an account').click();
  await getField(page, 'E-mail').fill('sam@example.com');
  await getField(page, 'Password').fill('correct horse');
  await getButton(page, 'Create account').click();
  await openAccountTab(page);
  await getButton(page, 'Change password').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'New password').fill('a new password');
  await getField(page, 'Code').fill(
    (await receiveMessage(server)).text.match(/\d{8}/)![0],
  );
  await getButton(page, 'Save password').click();
  await expect(getHeading(page, 'Account')).toBeVisible();

  await server.pool.query('DELETE FROM sessions');
  await page.reload();
  await expect(getVisibleText(page, "You've been signed out")).toBeVisible();
});

test('a support message is validated, guarded and delivered', async ({
  page,
  server,
}) => {
  await startAnonymously(page);
  await openAccountTab(page);
  await getButton(page, /^Contact support/).click();
  await getField(page, 'Message').fill('My card is from 1987, not 1986.');
  await getButton(page, 'Send message').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a subject.');
  await goBack(page);
  await getButton(page, 'Keep editing').click();
  await getField(page, 'Subject').fill('Wrong year');
  await getField(page, 'Your e-mail (optional)').fill('sam@example.com');
  await getField(page, 'Your e-mail (optional)').press('Enter');

  await expect(
    getVisibleText(page, "We'll reply to sam@example.com."),
  ).toBeVisible();
  expect(await receiveMessage(server)).toMatchObject({
    subject: '[NORMAL] Wrong year',
    text: expect.stringContaining('from 1987'),
  });
  await getButton(page, 'Done').click();
  await expect(getHeading(page, 'Account')).toBeVisible();
});

test('deleting the account explains the renewal, asks, and removes the user', async ({
  page,
  server,
}) => {
  await startWithUsedGrades(page, server, 1);
  await openAccountTab(page);
  await getButton(page, 'Privacy').click();
  await expect(getHeading(page, 'Your photos')).toBeVisible();
  await goBack(page);
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, "doesn't stop the payments")).toBeVisible();
  await expect(getButton(page, 'Open store subscriptions')).toBeVisible();
  await getButton(page, 'Delete my account').click();
  await getDialogButton(page, 'Delete').click();

  await expect(getButton(page, 'Start without an account')).toBeVisible();
  await expect(
    getVisibleText(page, 'Your account has been deleted'),
  ).toBeVisible();
  await server.runPendingJobs();
  expect((await server.pool.query('SELECT FROM users')).rowCount).toBe(0);
  expect(await server.listImageFiles()).toEqual([]);
});
