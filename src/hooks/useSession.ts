import type {
  Credentials,
  PasswordReset,
  ResetCodeRequest,
  Session,
  User,
} from '@mintgauge/core';
import {useMutation} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useStore} from 'zustand';
import {useAppServices} from '../context/ServicesContext';
import type {ApiClient} from '../services/api/ApiClient';
import {
  createAccount,
  deleteAccount,
  linkEmail,
  requestResetCode,
  resetPassword,
  revokeSession,
  signIn,
  signInAnonymously,
} from '../services/api/authApi';
import type {Mutation} from './useReplica';

export function useSession(): {user: User | null; hasExpired: boolean} {
  const {sessionService} = useAppServices();
  const {session, hasExpired} = useStore(sessionService.stateStore);
  return {user: session?.user ?? null, hasExpired};
}

export function useUser(): User {
  const {user} = useSession();
  if (user === null) {
    throw new Error('useUser requires a signed-in user');
  }
  return user;
}

/** A request whose reply becomes the current session. */
function useSessionMutation<Input = void>(
  requestSession: (api: ApiClient, input: Input) => Promise<Session>,
): Mutation<Input> {
  const {api, sessionService} = useAppServices();
  return useMutation({
    mutationFn: input =>
      sessionService.startSession(() => requestSession(api, input)),
  });
}

export function useSignInAnonymously(): Mutation<void> {
  return useSessionMutation(signInAnonymously);
}

export function useSignIn(): Mutation<Credentials> {
  return useSessionMutation(signIn);
}

export function useCreateAccount(): Mutation<Credentials> {
  return useSessionMutation(createAccount);
}

export function useLinkEmail(): Mutation<Credentials> {
  return useSessionMutation(linkEmail);
}

export function useRequestResetCode(): Mutation<ResetCodeRequest> {
  const {api} = useAppServices();
  return useMutation({mutationFn: request => requestResetCode(api, request)});
}

export function useResetPassword(): Mutation<PasswordReset> {
  return useSessionMutation(resetPassword);
}

/** `onDeleted` runs although the deletion unmounts the caller. */
export function useDeleteAccount(onDeleted: () => void): Mutation<void> {
  const {api, sessionService} = useAppServices();
  return useMutation({
    mutationFn: () => sessionService.endSession(() => deleteAccount(api)),
    onSuccess: onDeleted,
  });
}

/** Also works offline, where the token is deleted without being revoked. */
export function useSignOut(): Mutation<void> {
  const {api, sessionService} = useAppServices();
  return useMutation({
    mutationFn: () =>
      sessionService.endSession(() => revokeSession(api).catch(noop)),
  });
}
