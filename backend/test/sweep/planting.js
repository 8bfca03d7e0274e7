import { picture } from '#testing/pictures.js';

/** In all that the person who sweeps must not see. */
export const SECRET = 'xsecretx';
/** In what they may see, and nobody outside the organization. */
export const SHARED = 'xsharedx';

export const idOf = ({ url }) => url.split('/').at(-1);
const tomorrow = () => new Date(Date.now() + 86_400_000).toISOString();

/** One item of each kind, with `marker` in every text, and with the insiders' secret answers and their `comment`. */
export async function plantItems({ author, insiders, comment = SECRET }, marker, audience) {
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
    left.comments.push((await insider.post(`/posts/${post.id}/comments`, { text: comment })).id);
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

export async function plantConversation(from, to, marker) {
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
