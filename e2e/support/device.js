const VIEWPORTS = { phone: { width: 390, height: 844 }, desk: { width: 1280, height: 800 } };
const WAIT_MS = 20_000;

/** What a browser holds after that person has signed in on it. */
async function signedInState(server, person, memberships = null) {
  const { refreshToken, user } = await server.stranger.post('/auth/sign-in', {
    email: person.email,
    password: person.password,
  });
  const session = {
    user: JSON.stringify(user),
    activeOrgId: JSON.stringify(person.orgId ?? null),
    memberships: JSON.stringify(memberships),
  };
  const stored = {
    'crewline.credentials': { serverUrl: server.url, userId: user.id },
    'persist:session': session,
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const cookie = { name: 'crewline_refresh', value: refreshToken, path: '/api/v1/auth', httpOnly: true };
  return {
    cookies: [
      { ...cookie, domain: new URL(server.url).hostname, expires: -1, secure: false, sameSite: 'Strict' },
    ],
    origins: [{ origin: server.url, localStorage }],
  };
}

/**
 * A page in a browser context of its own: as a `person` of the world, or signed out with null.
 * Options: `path` (or a whole link), `size` ('phone' or 'desk'), `language`, the `memberships` that the
 * device remembers, and those of a Playwright context.
 */
export async function openDevice(
  { server, browser, onError },
  person,
  { path = '/', size = 'phone', language, memberships, ...options } = {},
) {
  if (person && language) await person.patch('/me', { language });
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: VIEWPORTS[size],
    locale: language ?? 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    // It would download every file of the app for each page. A test of offline starts passes 'allow'.
    serviceWorkers: 'block',
    // Headless Chromium denies them otherwise, and every screen would carry the banner about that.
    permissions: ['notifications'],
    storageState: person ? await signedInState(server, person, memberships) : undefined,
    ...options,
  });
  context.setDefaultTimeout(WAIT_MS);
  context.on('weberror', (failure) => onError(failure.error().stack));
  const page = await context.newPage();
  await page.goto(path);
  return page;
}
