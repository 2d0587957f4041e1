import {createHmac, timingSafeEqual} from 'node:crypto';
import {MINUTE_MS, type SignedUrl} from '@mintgauge/core';
import type {FastifyRequest} from 'fastify';
import type {Dependencies} from '../ServerDependencies';

export const SIGNED_URL_LIFETIME_MS = 15 * MINUTE_MS;

/** Signs without an ownership check, so callers pass only ids from the user's own rows. */
export type ImageUrlSigner = (imageId: string) => SignedUrl;

type SigningDependencies = Dependencies<'settings' | 'clock'>;

function computeSignature(
  secret: string,
  imageId: string,
  expires: string,
): string {
  return createHmac('sha256', secret)
    .update(`${imageId}:${expires}`)
    .digest('base64url');
}

export function createImageUrlSigner(
  {settings, clock}: SigningDependencies,
  request: FastifyRequest,
): ImageUrlSigner {
  const baseUrl = (
    settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`
  ).replace(/\/$/, '');
  const expiryMs = clock.getNow().getTime() + SIGNED_URL_LIFETIME_MS;
  const expiresAt = new Date(expiryMs).toISOString();
  return imageId => {
    const signature = computeSignature(
      settings.URL_SIGNING_SECRET,
      imageId,
      String(expiryMs),
    );
    return {
      url: `${baseUrl}/images/${imageId}/content?expires=${expiryMs}&signature=${signature}`,
      expiresAt,
    };
  };
}

export function isSignatureValid(
  {settings, clock}: SigningDependencies,
  imageId: string,
  {expires, signature}: {expires: string; signature: string},
): boolean {
  const expected = Buffer.from(
    computeSignature(settings.URL_SIGNING_SECRET, imageId, expires),
  );
  const actual = Buffer.from(signature);
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    Number(expires) > clock.getNow().getTime()
  );
}
