import { linkGroups } from '#testing/links.js';
import { picture } from '#testing/pictures.js';
import { newAddress } from '#testing/world.js';
import { idOf, plantConversation, plantItems, SECRET, SHARED } from './planting.js';

/**
 * An organization full of marked content, with three who must not get at it: a partner, a deactivated member, and the
 * admin of the partner's own organization. Their sockets have been open since before any of it was made.
 */
export async function plantWorld(server) {
  const host = await server.addOrganization('Host');
  const contractor = await server.addOrganization('Contractor');
  const store = await host.addGroup(`${SECRET} store`);
  const rivals = await host.addGroup(`${SECRET} rivals`, { kind: 'partner' });
  const cleaning = await host.addGroup(`${SHARED} cleaning`, { kind: 'partner' });
  const crew = await contractor.addGroup('Crew');
  const add = (name, options) => host.addPerson(name, { email: newAddress(SECRET), ...options });

  const author = await add(`${SHARED} author`, { role: 'admin' });
  const contact = await add(`${SHARED} contact`, { groupIds: [cleaning.id, store.id] });
  const staff = await add(`${SECRET} staff`, { role: 'manager', groupIds: [store.id, rivals.id] });
  const rival = await add(`${SECRET} rival`, { role: 'partner', groupIds: [rivals.id] });
  const partner = await contractor.addPerson('Pat', { groupIds: [crew.id] });
  const link = await linkGroups(host, cleaning, contractor, crew);
  const former = await host.addPerson('Fred', { role: 'admin', groupIds: [store.id] });
  await contractor.addPerson('Fred', { email: former.email });

  const intruders = { partner: partner.inOrg(host.id), former, outsider: contractor.admin };
  const sockets = {
    partner: await intruders.partner.connect(),
    former: await former.inOrg(contractor.id).connect(),
    outsider: await contractor.admin.connect(),
  };
  await host.admin.patch(`/members/${former.id}`, { status: 'deactivated' });

  const cast = { author, insiders: [staff, rival] };
  const secret = await plantItems(cast, SECRET, {
    allOrg: true,
    groupIds: [rivals.id],
    userIds: [former.id],
  });
  const shared = await plantItems(cast, SHARED, {
    allOrg: true,
    groupIds: [rivals.id, cleaning.id],
    userIds: [staff.id],
  });
  const secretChat = await plantConversation(author, [staff, contact], SECRET);
  const sharedChat = await plantConversation(contact, [intruders.partner], SHARED);
  const draft = await author.post('/news', {
    title: SECRET,
    body: SECRET,
    status: 'draft',
    audience: { groupIds: [cleaning.id] },
  });
  const saved = await author.post('/audiences/saved', { name: SECRET, audience: { allOrg: true } });
  const invite = await author.post('/invites', { email: newAddress(SECRET), displayName: SECRET });
  const offer = await author.post('/links', { groupId: rivals.id });
  const { avatarUrl } = await staff.upload('me.png', await picture(), 'image/png', '/me/avatar', 'PUT');
  const one = (ids) => Object.fromEntries(Object.entries(ids).map(([resource, id]) => [resource, [id]]));
  const left = (kind) => [...secret.left[kind], ...shared.left[kind]];

  return {
    host,
    contractor,
    author,
    intruders,
    sockets,
    linkId: link.id,
    // Real ids, by the path segment that stands before them.
    secret: {
      ...one(secret.ids),
      news: [secret.ids.news, draft.id],
      files: [secret.ids.files, secretChat.fileId, ...left('files')],
      responses: left('responses'),
      comments: left('comments'),
      conversations: [secretChat.id],
      messages: [secretChat.messageId],
      people: [staff.id, rival.id, host.admin.id],
      groups: [store.id, rivals.id],
      saved: [saved.id],
      invites: [invite.inviteId],
      links: [offer.id],
      sessions: (await author.get('/me/sessions')).items.map(({ id }) => id),
      avatar: [idOf({ url: avatarUrl })],
    },
    shared: {
      ...one(shared.ids),
      conversations: [sharedChat.id],
      messages: [sharedChat.messageId],
      people: [contact.id],
      groups: [cleaning.id],
    },
    options: { secret: secret.optionId, shared: shared.optionId },
  };
}
