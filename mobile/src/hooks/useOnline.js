import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** Whether the server can be reached. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
