import type {FastifyRequest} from 'fastify';
import {type DestinationStream, type Logger, pino, stdSerializers} from 'pino';
import type {Settings} from '../settings/settings';

const EMAIL_PATTERN = /[\w.+'-]{1,64}@[\w-]+(\.[\w-]+)+/g;

function redactEmailAddresses(text: unknown): string {
  return String(text).replace(EMAIL_PATTERN, '[e-mail]');
}

/** Omits the query string, which holds URL signatures, and all headers. */
function serializeRequest(request: FastifyRequest): object {
  return {method: request.method, path: request.url.split('?')[0]};
}

/** Omits an error's other properties: PostgreSQL puts row values in them, and nodemailer recipients. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {message: redactEmailAddresses(error)};
  }
  const {type, code, message, stack} = stdSerializers.err(error);
  return {
    type,
    code,
    message: redactEmailAddresses(message),
    stack: redactEmailAddresses(stack),
  };
}

/** Returns a JSON logger that records no token, signed URL or e-mail address. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        req: serializeRequest,
        err: serializeError,
        msg: redactEmailAddresses,
      },
    },
    destination,
  );
}
