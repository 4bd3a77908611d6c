import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('../services/deviceServices').Services} */
export function useServices() {
  return useContext(ServicesContext);
}
