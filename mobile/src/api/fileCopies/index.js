import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';

import { keptBytes } from '@/platform/files/kept';
import { saveDownload } from '@/platform/files/transfer';

import { queryKeyOf } from '../cache/keys';
import { ApiError } from '../errors';
import { downloadFile } from '../files';
import { useOrgMutation } from '../mutation';
import { useScope } from '../scope';
import { copyOf } from './store';

/** A file of the `holder` (`{ kind, id }`) on this device, which needs no connection once it has been fetched. */
export function useFileCopy(holder, file, { thumbnail } = {}) {
  const { userId, orgId } = useScope();
  const path = thumbnail ? file.thumbnailUrl : file.url;
  return useQuery({
    queryKey: queryKeyOf(userId, orgId, { kind: 'fileCopy', id: holder.id, path }),
    queryFn: ({ signal }) => copyOf(userId, { ...holder, orgId }, file, { thumbnail, signal }),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });
}

export const saveCopy = async ({ keptKey }, name) => saveDownload({ name, bytes: await keptBytes(keptKey) });

/** `mutate(file)` lets the person save or open an attachment: from the device's copy, if it has a `holder`. */
export function useOpenAttachment(holder) {
  const { userId, orgId } = useScope();

  async function openCopy(api, file) {
    const copy = await copyOf(userId, { ...holder, orgId }, file).catch((error) => {
      if (error.code === 'UNREACHABLE')
        throw new ApiError({ ...error, message: i18next.t('files:notSavedYet') });
      if (error instanceof ApiError) throw error;
    });
    // A device without room for a copy can still download.
    return copy ? saveCopy(copy, file.name) : downloadFile(api, file);
  }

  return useOrgMutation({ request: holder ? openCopy : downloadFile });
}
