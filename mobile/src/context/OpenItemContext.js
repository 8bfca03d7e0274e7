import { createContext, useContext } from 'react';

export const OpenItemContext = createContext(undefined);

/** At a desk, the id of the item that is open beside the list, or the name of a screen that has none. */
export const useOpenItemId = () => useContext(OpenItemContext);
