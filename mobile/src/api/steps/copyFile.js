import { dropKept, putKeptBytes } from '@/platform/files/kept';

import { apiFor } from '../client';
import { uploadFile } from '../files';

/** `{ type: 'copyFile', from, file }`: takes an attachment of the organization `from` over, by way of this device. */
export async function run({ from, file: { url, name, mime } }, { api, clientId, entry }) {
  const keptKey = `${entry.userId}/${clientId}`;
  await putKeptBytes(keptKey, await apiFor(from).get(url, { responseType: 'arraybuffer' }), mime);
  try {
    return await uploadFile(api, { keptKey, name, mime });
  } finally {
    await dropKept(keptKey);
  }
}
