import { createContext } from 'react';

/** The label of the tab that an editor's panel opens on. Undefined selects the first tab. */
export const InitialTabContext = createContext<string | undefined>(undefined);
