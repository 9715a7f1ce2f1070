import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {typeof import('../services').services} The adapters that the entry point passed in. */
export function useServices() {
  return useContext(ServicesContext);
}
