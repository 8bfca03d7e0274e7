import { linkGroups } from '#testing/links.js';
import { picture } from '#testing/pictures.js';
import { newAddress } from '#testing/world.js';

/** In all that the partner must not see. */
export const SECRET = 'xsecretx';
/** In what the partner may see, and nobody outside the organization. */
export const SHARED = 'xsharedx';

const idOf = ({ url }) => url.split('/').at(-1);
const tomorrow = () => new Date(Date.now() + 86_400_000).toISOString();

/** One item of each kind, with `marker` in every text, and with answers and reactions that are all secret. */
async function plantItems({ author, insiders }, marker, audience) {
  const upload = async (by, name) => by.upload(`${name}.png`, await picture(), 'image/png');
  const file = await upload(author, marker);
  const attachments = [{ url: file.url }];
  const fields = [
    { id: 'note', type: 'shortText', label: marker },
    { id: 'photo', type: 'photo', label: marker },
  ];
  const form = await author.post('/forms', { title: marker, fields, status: 'published', audience });
  const task = await author.post('/tasks', {
    title: marker,
    checklist: [{ id: 'one', text: marker }],
    formId: form.id,
    attachments,
    audience,
  });
  const translations = { de: { title: marker, body: marker } };
  const published = { status: 'published', requiresAck: true, language: 'en' };
  const article = await author.post('/news', {
    title: marker,
    body: marker,
    translations,
    attachments,
    audience,
    ...published,
  });
  const poll = { options: [{ text: `${marker} 1` }, { text: `${marker} 2` }], closesAt: tomorrow() };
  const post = await author.post('/posts', { text: marker, media: attachments, poll, audience });
  const document = await author.post('/documents', {
    folder: marker,
    title: marker,
    fileUrl: file.url,
    audience,
  });

  const left = { responses: [], comments: [], files: [] };
  for (const insider of insiders) {
    const photo = await upload(insider, SECRET);
    const answers = { note: SECRET, photo: { url: photo.url } };
    left.files.push(idOf(photo));
    left.responses.push(
      (await insider.post(`/forms/${form.id}/responses`, { formVersion: 1, taskId: task.id, answers })).id,
    );
    left.comments.push((await insider.post(`/posts/${post.id}/comments`, { text: SECRET })).id);
    await insider.post(`/tasks/${task.id}/done`, {});
    await insider.post(`/news/${article.id}/read`);
    await insider.post(`/news/${article.id}/ack`, {});
    await insider.put(`/posts/${post.id}/like`);
  }
  const ids = {
    forms: form.id,
    tasks: task.id,
    news: article.id,
    posts: post.id,
    documents: document.id,
    files: idOf(file),
  };
  return { ids, left, fileUrl: file.url, optionId: post.poll.options[0].id };
}

async function plantConversation(from, to, marker) {
  const { id } = await from.post('/conversations', {
    memberIds: to.map((person) => person.id),
    title: marker,
  });
  const file = await from.upload(`${marker}.txt`, marker);
  const message = await from.post(`/conversations/${id}/messages`, {
    text: marker,
    attachments: [{ url: file.url }],
    clientId: marker,
  });
  const socket = await from.connect();
  await socket.emitWithAck('typing', { conversationId: id });
  await to[0].post(`/conversations/${id}/read`, {});
  return { id, messageId: message.id, fileId: idOf(file) };
}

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
