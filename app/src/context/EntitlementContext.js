import { createContext } from 'react';

export const EntitlementContext = createContext(null);
