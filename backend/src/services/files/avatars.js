import { isPicture, squarePicture } from '#adapters/pictures.js';
import { Download } from '#core/download.js';
import { notFound } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { findReadableAvatar } from '#policies/files.js';
import { updateUser } from '#repositories/accounts/users.js';
import { lockAvatarUrl } from '#repositories/files/avatars.js';
import { avatarKey } from '#repositories/files/files.js';
import { presentUser } from '../accounts/profile.js';
import { openStored } from './files.js';
import { refuseFile, withIncomingFile } from './incoming.js';
import { deleteFromStorage } from './removal.js';

const avatarUrlOf = (userId, id) => `/api/v1/people/${userId}/avatar/${id}`;

/** Sets or, with null, removes a person's picture. Needs a context across organizations. */
export async function replaceAvatar(ctx, userId, avatarUrl) {
  const before = await lockAvatarUrl(ctx.db, userId);
  if (before) await deleteFromStorage(ctx, [avatarKey(before)]);
  return presentUser(await updateUser(ctx.db, userId, { avatarUrl }));
}

export const uploadAvatar = ({ runtime, transact, user }, upload) =>
  withIncomingFile(runtime, upload, async ({ path, mime }) => {
    if (!isPicture(mime)) throw refuseFile(mime.startsWith('image/') ? 'unreadablePicture' : 'notPicture');
    const avatarUrl = avatarUrlOf(user.id, newId());
    await runtime.storage.put(avatarKey(avatarUrl), await squarePicture(path));
    return transact((ctx) => replaceAvatar(ctx, user.id, avatarUrl));
  });

export async function downloadAvatar({ runtime, transact }, { userId, id }) {
  const person = await transact((ctx) => findReadableAvatar(ctx, userId), { readOnly: true });
  if (person?.avatarUrl !== avatarUrlOf(userId, id)) throw notFound();
  const body = await openStored(runtime, avatarKey(person.avatarUrl));
  return new Download({ name: 'avatar.webp', mime: 'image/webp', body, inline: true });
}
