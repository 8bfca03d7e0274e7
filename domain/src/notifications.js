export const NOTIFICATION_TOPICS = ['news', 'tasks', 'chat', 'polls'];

export const DEVICE_PLATFORMS = ['ios', 'android', 'web'];

const TOPIC_OF_KIND = new Map([
  ['article', 'news'],
  ['task', 'tasks'],
  ['form', 'tasks'],
  ['conversation', 'chat'],
  ['poll', 'polls'],
]);

/** The preference that governs a kind of item. Kinds without one only refresh an open app. */
export const topicOf = (kind) => TOPIC_OF_KIND.get(kind);
