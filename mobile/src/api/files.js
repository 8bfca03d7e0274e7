import { useIsMutating, useMutation } from '@tanstack/react-query';
import i18next from 'i18next';

import { dropKept, keptUri, putKept } from '@/platform/files/kept';
import { formPartOf, saveDownload } from '@/platform/files/transfer';
import { newId } from '@/platform/ids';
import { currentUserId } from '@/redux/store';

import { apiFor } from './client';
import { ApiError } from './errors';
import { useOrgMutation } from './mutation';
import { useScope } from './scope';

// A file is picked (it has a `uri`), kept on the device (a `keptKey`), or an attachment on the server (a `url`).

const UPLOADS = { mutationKey: ['upload'] };

/** Copies a picked file to where it survives a restart. The result can go into a draft or the outbox. */
export async function keepFile({ uri, ...file }) {
  const keptKey = `${currentUserId()}/${newId()}`;
  await putKept(keptKey, { uri, ...file });
  return { ...file, keptKey };
}

export const dropKeptFile = async (file) => file?.keptKey && dropKept(file.keptKey);

/** Sends a picked or kept file as the multipart field "file". `onProgress` gets a share between 0 and 1. */
export async function sendFile(api, { method = 'post', path, params }, file, onProgress) {
  const uri = file.uri ?? (await keptUri(file.keptKey));
  if (!uri) throw new ApiError({ message: i18next.t('files:goneFromDevice'), code: 'FILE_GONE' });
  const data = new FormData();
  data.append('file', await formPartOf({ ...file, uri }), file.name);
  return api[method](path, data, {
    params,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

/** Resolves to the attachment. The name goes apart, because React Native mangles it in a multipart body. */
export const uploadFile = (api, file, onProgress) =>
  sendFile(api, { path: '/files', params: { name: file.name, clientId: api.clientId } }, file, onProgress);

/** `upload(file, onProgress)`, which fails at once when offline. */
export function useUpload() {
  const { orgId } = useScope();
  const { mutateAsync } = useMutation({
    ...UPLOADS,
    networkMode: 'always',
    mutationFn: ({ file, onProgress }) => uploadFile(apiFor(orgId), file, onProgress),
  });
  return (file, onProgress) => mutateAsync({ file, onProgress });
}

/** Whether an attachments field is still uploading, and a composer should wait. */
export const useUploading = () => useIsMutating(UPLOADS) > 0;

/** Fetches an attachment's `url` or an export's `path`, and lets the person save or open it as `name`. */
export async function downloadFile(api, { url, path = url, params, name, method = 'get', body }) {
  const config = { params, responseType: 'arraybuffer' };
  const bytes = await (method === 'get' ? api.get(path, config) : api[method](path, body, config));
  await saveDownload({ name, bytes });
}

/** A mutation for downloadFile: `mutate({ path, name })`. */
export const useDownload = (options) => useOrgMutation({ request: downloadFile, ...options });
