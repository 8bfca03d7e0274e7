import { useEffect, useId } from 'react';
import { createSignal, useSignal } from '@/utils/signal';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

const hosts = createSignal([]);

/** Shows toasts and questions. A sheet covers the app's host, so it has its own, and only the top one draws. */
export function OverlayHost({ base }) {
  const id = useId();
  const isTop = useSignal(hosts).at(-1) === id;

  useEffect(() => {
    hosts.set(base ? [id, ...hosts.get()] : [...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [base, id]);

  if (!isTop) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
