import {createHmac, randomInt} from 'node:crypto';
import {RESET_CODE_LENGTH} from '@mintgauge/core';
import type {Settings} from '../settings/settings';

export function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    '0',
  );
}

/** The hash is keyed, because a reader of the database could reverse a plain hash of so short a code. */
export function hashResetCode(settings: Settings, code: string): Buffer {
  return createHmac('sha256', settings.URL_SIGNING_SECRET)
    .update(`password-reset:${code}`)
    .digest();
}
