import {ApiError} from '../http/ApiError';
import type {Mailer} from './Mailer';

/** Returns `mailer`, or throws the 503 error when `SMTP_URL` is not set. */
export function requireMailer(mailer: Mailer | null): Mailer {
  if (mailer === null) {
    throw new ApiError(
      503,
      'mail_unavailable',
      "We can't send e-mail right now. Try again later.",
    );
  }
  return mailer;
}
