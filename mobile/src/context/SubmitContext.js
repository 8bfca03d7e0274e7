import { createContext } from 'react';

/** What Enter does in a single-line field of the present form. */
export const SubmitContext = createContext(undefined);
