import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';
import type {Platform} from '../platform';

const PlatformContext = createContext<Platform | null>(null);

export function PlatformProvider({
  platform,
  children,
}: PropsWithChildren<{platform: Platform}>): ReactElement {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform requires a PlatformProvider ancestor');
  }
  return platform;
}
