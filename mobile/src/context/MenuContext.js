import { createContext } from 'react';

/** The routes that asked for a row on the More tab, and that this person may open. */
export const MenuContext = createContext([]);
