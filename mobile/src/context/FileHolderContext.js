import { createContext, useContext, useMemo } from 'react';

const FileHolderContext = createContext(null);

/** The pictures and attachments below it belong to this task or article, and stay on the device once opened. */
export function FileHolder({ kind, id, children }) {
  const holder = useMemo(() => ({ kind, id }), [kind, id]);
  return <FileHolderContext value={holder}>{children}</FileHolderContext>;
}

export const useFileHolder = () => useContext(FileHolderContext);
