import {idSchema, RESET_CODE_LIFETIME_MINUTES} from '@mintgauge/core';
import {z} from 'zod';
import type {Job} from '../jobs/Job';
import {requireMailer} from '../mail/requireMailer';
import {assignResetCode} from './passwordReset.repository';
import {generateResetCode, hashResetCode} from './resetCode';

/** Generates the code itself, so that no job payload stores it. A retry replaces the code. */
export const sendResetCodeJob: Job<{resetId: string}> = {
  name: 'send_reset_code',
  payloadSchema: z.object({resetId: idSchema}),
  async run({pool, clock, settings, mailer}, {resetId}) {
    const code = generateResetCode();
    const email = await assignResetCode(
      pool,
      resetId,
      hashResetCode(settings, code),
      clock.getNow(),
    );
    if (email !== null) {
      await requireMailer(mailer).sendMail({
        to: email,
        subject: 'Reset your Mintgauge password',
        text: [
          `Your Mintgauge code is ${code}`,
          `Enter it in the app to choose a new password. It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes after you asked for it.`,
          "If you didn't ask for it, ignore this message. Your password stays as it is.",
        ].join('\n\n'),
      });
    }
  },
};
