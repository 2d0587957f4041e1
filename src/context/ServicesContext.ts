import {createContext, useContext} from 'react';
import type {AppServices} from '../services/appServices';
import type {UserServices} from '../services/userServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (services === null) {
    throw new Error('useAppServices requires a DataProvider ancestor');
  }
  return services;
}

export function useUserServices(): UserServices {
  const services = useContext(UserServicesContext);
  if (services === null) {
    throw new Error('useUserServices requires a signed-in user');
  }
  return services;
}
