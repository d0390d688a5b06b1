import { createContext, use } from 'react';

export const PartsContext = createContext(null);

/** The parts that the entry handed in. */
export const useParts = () => use(PartsContext);
