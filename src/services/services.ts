import { createContext, useContext } from 'react';
import type { PushService } from './push/pushService';

/** What an entry point hands to the app. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  /** Origin of shared links and of the browser version, without a trailing slash. */
  publicUrl: string;
  /** URL prefixes that open the app. */
  linkPrefixes: string[];
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  push: PushService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
