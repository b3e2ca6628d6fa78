import type { GradientProps } from '@xomnho/design';
import { createContext, useContext, type ComponentType } from 'react';

import type { Billing } from './billing';
import type { Database } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileSharer } from './fileSharer';
import type { NetworkMonitor } from './networkMonitor';
import type { Notifier } from './notifier';
import type { PhotoDevice } from './photoDevice';
import type { SpeechRecognizer } from './speechRecognizer';
import type { TokenStore } from './tokenStore';

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  database: Database;
  fetch: (request: Request, options: RequestInit) => Promise<Response>;
  fileSharer: FileSharer;
  generateId: () => string;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  openSocket: (url: string) => WebSocket;
  photoDevice: PhotoDevice;
  speechRecognizer: SpeechRecognizer;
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
