const TIMEOUT_MS = 30_000;
// Firebase takes no more in one batch.
const TOKENS_AT_ONCE = 500;
const PLATFORM_CODES = { ios: 1, android: 2 };
// Gorush passes on Apple's reason or Firebase's message as it is.
const DEAD_TOKEN =
  /Unregistered|BadDeviceToken|ExpiredToken|not.?registered|InvalidRegistration|entity was not found|not a valid FCM/i;

export const gatewayReaches = (config, platform) =>
  Boolean(config.pushGatewayUrl) && Object.hasOwn(PLATFORM_CODES, platform);

function toNotifications(config, subject, pushes) {
  const batches = new Map();
  const notifications = [];
  for (const { pushToken, platform, title, message } of pushes) {
    const key = `${platform}/${message}`;
    if (!batches.has(key) || batches.get(key).length === TOKENS_AT_ONCE) {
      batches.set(key, []);
      notifications.push({
        tokens: batches.get(key),
        platform: PLATFORM_CODES[platform],
        title,
        message,
        priority: 'high',
        // expo-notifications hands the app what it finds under "body".
        data: { body: subject },
        // A second push about the same thing replaces the first. For Android, "topic" would mean a broadcast.
        ...(platform === 'ios'
          ? { topic: config.pushIosTopic, collapse_id: subject.id, sound: 'default' }
          : { android: { priority: 'high', notification: { tag: subject.id, channel_id: 'default' } } }),
      });
    }
    batches.get(key).push(pushToken);
  }
  return notifications;
}

/**
 * Posts pushes about one subject to a Gorush server, and throws if it does not take them. Returns the tokens that
 * are `dead` and those that `failed` for now, which Gorush names only with `core.sync` on and `log.hide_token` off.
 */
export async function postToGateway(config, subject, pushes) {
  const url = new URL(config.pushGatewayUrl);
  const credentials = decodeURIComponent(`${url.username}:${url.password}`);
  Object.assign(url, { username: '', password: '' });
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(credentials !== ':' && { authorization: `Basic ${Buffer.from(credentials).toString('base64')}` }),
    },
    body: JSON.stringify({ notifications: toNotifications(config, subject, pushes) }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);
  const failures = (JSON.parse(reply).logs ?? []).filter(({ type }) => type === 'failed-push');
  const tokensWhere = (isDead) =>
    failures.filter(({ error }) => DEAD_TOKEN.test(error) === isDead).map(({ token }) => token);
  return { dead: tokensWhere(true), failed: tokensWhere(false) };
}
