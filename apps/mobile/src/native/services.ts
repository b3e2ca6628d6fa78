import type { GradientProps } from '@xomnho/design';
import { createContext, useContext, type ComponentType } from 'react';

import type { Database } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { NetworkMonitor } from './networkMonitor';
import type { TokenStore } from './tokenStore';

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  database: Database;
  fetch: (request: Request, options: RequestInit) => Promise<Response>;
  generateId: () => string;
  networkMonitor: NetworkMonitor;
  tokenStore: TokenStore;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
