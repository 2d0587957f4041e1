import type {FastifyRequest} from 'fastify';
import {type DestinationStream, type Logger, pino, stdSerializers} from 'pino';
import type {Settings} from '../settings/settings';

const EMAIL_PATTERN = /[\w.+'-]{1,64}@[\w-]+(\.[\w-]+)+/g;
const SIGNATURE_PATTERN = /(?<=signature=)[\w-]+/g;

function redactText(text: unknown): string {
  return String(text)
    .replace(EMAIL_PATTERN, '[e-mail]')
    .replace(SIGNATURE_PATTERN, '[redacted]');
}

/** Omits the query string, which holds URL signatures, and all headers. */
function serializeRequest(request: FastifyRequest): object {
  return {method: request.method, path: redactText(request.url.split('?')[0])};
}

/** Omits an error's other properties: PostgreSQL puts row values in them, and nodemailer recipients. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {message: redactText(error)};
  }
  const {type, code, message, stack} = stdSerializers.err(error);
  return {
    type,
    code,
    message: redactText(message),
    stack: redactText(stack),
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
        msg: redactText,
      },
    },
    destination,
  );
}
