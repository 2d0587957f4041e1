import {expect, test} from 'vitest';
import {parseSettings} from './settings';

test('treats an empty variable as unset', () => {
  const settings = parseSettings({
    DATABASE_URL: 'postgres://localhost/mintgauge',
    IMAGE_DIRECTORY: 'images',
    URL_SIGNING_SECRET: 'x'.repeat(32),
    PORT: '',
    SMTP_URL: '',
  });
  expect(settings).toMatchObject({HOST: '127.0.0.1', PORT: 3000});
});

test('names each bad setting on one line, without its value', () => {
  expect(() =>
    parseSettings({
      PORT: '70000',
      IMAGE_DIRECTORY: 'images',
      URL_SIGNING_SECRET: 'short',
      SMTP_URL: 'smtp://localhost',
    }),
  ).toThrow(
    /^Invalid settings: DATABASE_URL must be a URL .*; PORT must be a port from 0 to 65535; URL_SIGNING_SECRET must be a random string of at least 16 characters; SUPPORT_EMAIL is required when SMTP_URL is set\.$/,
  );
});

test.each([
  ['postgres:///mintgauge', true],
  ['postgres://ada@/mintgauge?host=/var/run/postgresql', true],
  ['postgresql://ada:p%23ss@[::1]:5432/mintgauge', true],
  ['postgres://ada:p#ss@db.example.com/mintgauge', false],
  ['postgres://ada:pa/ss@db.example.com/mintgauge', false],
  ['mysql://db.example.com/mintgauge', false],
])('DATABASE_URL %s is valid: %s', (DATABASE_URL, isValid) => {
  expect(() => parseSettings({DATABASE_URL})).toThrow(
    `Invalid settings: ${isValid ? 'URL_SIGNING_SECRET' : 'DATABASE_URL'}`,
  );
});

test.each([
  [{S3_BUCKET: 'images'}, 'S3_BUCKET must be set together with S3_ENDPOINT'],
  [{S3_ACCESS_KEY_ID: 'key'}, 'S3_BUCKET must be set together with'],
  [{TRUSTED_PROXIES: '10.0.0.0/8, proxy'}, 'TRUSTED_PROXIES must be'],
])('refuses %j', (environment, expectedMessage) => {
  expect(() => parseSettings(environment)).toThrow(expectedMessage);
});
