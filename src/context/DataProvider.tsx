import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  useQuery,
} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {AppState} from 'react-native';
import uuid from 'react-native-uuid';
import {useStore} from 'zustand';
import {type AppServices, openAppServices} from '../services/appServices';
import {systemTimerClock} from '../services/TimerClock';
import type {UserServices} from '../services/userServices';
import {usePlatform} from './PlatformContext';
import {createQueryClient, subscribeToReplica} from './queryClient';
import {
  AppServicesContext,
  useAppServices,
  UserServicesContext,
} from './ServicesContext';

/** How soon an open app shows a change made on another device. */
const SYNC_INTERVAL_MS = 30_000;

/** Gives each user their own query cache, and syncs while the app is in the foreground. */
function UserScope({
  userServices,
  children,
}: PropsWithChildren<{userServices: UserServices | null}>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      userServices
        ? subscribeToReplica(queryClient, userServices.repository)
        : undefined,
    [queryClient, userServices],
  );
  useQuery(
    {
      queryKey: ['sync'],
      queryFn: () => userServices?.syncService.requestSync().then(() => null),
      enabled: userServices !== null,
      refetchInterval: SYNC_INTERVAL_MS,
      // The services sync by themselves when they open and on reconnection.
      initialData: null,
      refetchOnMount: false,
      refetchOnReconnect: false,
    },
    queryClient,
  );
  return (
    <QueryClientProvider client={queryClient}>
      <UserServicesContext value={userServices}>{children}</UserServicesContext>
    </QueryClientProvider>
  );
}

function SessionScope({children}: PropsWithChildren): ReactNode {
  const {connection, sessionService} = useAppServices();
  const {session, userServices} = useStore(sessionService.stateStore);
  const isOnline = useStore(connection.isOnlineStore);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return (
    <UserScope key={session?.user.id} userServices={userServices}>
      {children}
    </UserScope>
  );
}

/**
 * Opens the services and renders `fallback` until the stored session is restored. `children` remount when the user
 * changes. A storage failure is thrown to the nearest error boundary.
 */
export function DataProvider({
  fallback,
  children,
}: PropsWithChildren<{fallback?: ReactNode}>): ReactNode {
  const platform = usePlatform();
  const [services, setServices] = useState<AppServices | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);
  useEffect(() => {
    const servicesPromise = openAppServices({
      platform,
      clock: systemTimerClock,
      createId: () => uuid.v4(),
    });
    servicesPromise.then(setServices, setOpenError);
    return () => {
      servicesPromise.then(openServices => openServices.close(), noop);
    };
  }, [platform]);

  if (openError) {
    throw openError;
  }
  if (services === null) {
    return fallback;
  }
  return (
    <AppServicesContext value={services}>
      <SessionScope>{children}</SessionScope>
    </AppServicesContext>
  );
}
