import { Download } from '#core/download.js';
import { wordingFor } from '#core/wording.js';
import { avatarKey, fileKey } from '#repositories/files/files.js';
import { listAllMemberships, listInvitesTo, listSessionsOf } from '#repositories/privacy/people.js';
import { listAuditEntriesAbout } from '#repositories/shared/audit.js';
import { presentUser } from '../accounts/profile.js';
import { countAttempt } from '../shared/attempts.js';
import { switchScope } from '../shared/context.js';
import { callHooks } from '../shared/hooks.js';

const EXPORTS_PER_WINDOW = 5;

/** A name that unpacks as one plain file or folder on any system. */
const entryName = (name) => name.replace(/[^\p{L}\p{N} ._()-]/gu, '_').replace(/^[. ]+|[. ]+$/g, '_');

async function gatherAccount(ctx) {
  const { db, user } = ctx;
  await countAttempt(ctx, { [`export:${user.id}`]: EXPORTS_PER_WINDOW });
  return {
    profile: presentUser(user),
    signIns: await listSessionsOf(db, user.id),
    invites: await listInvitesTo(db, user.email),
    memberships: await listAllMemberships(db, user.id),
  };
}

const gatherOrganization = (ctx, orgId) =>
  switchScope(ctx, orgId, async (inside) =>
    Object.assign(
      { auditLog: await listAuditEntriesAbout(inside, ctx.user.id) },
      ...(await callHooks(inside, 'exportPerson', ctx.user.id)),
    ),
  );

/** A zip archive: the account, and for each organization a JSON file per subject and the person's uploads. */
export async function exportOwnData({ runtime, transact, user }) {
  const { ZipFile } = await import('yazl');
  const zip = new ZipFile();
  zip.on('error', (error) => zip.outputStream.destroy(error));
  const plain = { compress: false };
  const addJson = (path, value) =>
    zip.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), `${path}.json`, plain);
  // One file is open at a time, and only once the reader has come that far.
  const addStored = (path, key) =>
    zip.addReadStreamLazy(path, plain, (give) =>
      runtime.storage.get(key).then((stream) => {
        zip.outputStream.once('close', () => stream.destroy());
        give(
          null,
          stream.on('error', (error) => zip.emit('error', error)),
        );
      }, give),
    );
  zip.outputStream.setMaxListeners(0);

  const account = await transact(gatherAccount);
  addJson('account', account);
  if (user.avatarUrl) addStored('avatar.webp', avatarKey(user.avatarUrl));

  for (const [index, { orgId, organization }] of account.memberships.entries()) {
    const folder = `${index + 1} ${entryName(organization)}`;
    const sections = await transact((ctx) => gatherOrganization(ctx, orgId), { readOnly: true });
    for (const [section, rows] of Object.entries(sections))
      if (rows.length) addJson(`${folder}/${section}`, rows);
    for (const { url, name } of sections.files) {
      const id = url.split('/').at(-1);
      addStored(`${folder}/files/${id}/${entryName(name)}`, fileKey(id));
    }
  }
  zip.end();
  const name = `${wordingFor(user.language)('privacy:exportFile')}.zip`;
  return new Download({ name, mime: 'application/zip', body: zip.outputStream });
}
