import {
  type Credentials,
  type PasswordReset,
  type ResetCodeRequest,
  type Session,
  sessionSchema,
} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

function requestSession(
  api: ApiClient,
  path: string,
  body: object,
): Promise<Session> {
  return api.request({
    method: 'POST',
    path,
    body,
    schema: sessionSchema,
    isPublic: true,
  });
}

export function signInAnonymously(api: ApiClient): Promise<Session> {
  return requestSession(api, '/auth/anonymous', {});
}

export function signIn(
  api: ApiClient,
  credentials: Credentials,
): Promise<Session> {
  return requestSession(api, '/auth/login', credentials);
}

export function createAccount(
  api: ApiClient,
  credentials: Credentials,
): Promise<Session> {
  return requestSession(api, '/auth/register', credentials);
}

export function linkEmail(
  api: ApiClient,
  credentials: Credentials,
): Promise<Session> {
  return api.request({
    method: 'POST',
    path: '/auth/link-email',
    body: credentials,
    schema: sessionSchema,
  });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.request({method: 'POST', path: '/auth/logout', isPublic: true});
}

export function requestResetCode(
  api: ApiClient,
  request: ResetCodeRequest,
): Promise<void> {
  return api.request({
    method: 'POST',
    path: '/auth/password-reset',
    body: request,
    isPublic: true,
  });
}

export function resetPassword(
  api: ApiClient,
  reset: PasswordReset,
): Promise<Session> {
  return requestSession(api, '/auth/password-reset/confirm', reset);
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.request({method: 'DELETE', path: '/account'});
}
