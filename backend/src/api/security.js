function contentPolicy({ publicUrl, sentryDsn }) {
  // Older Safari does not count the server's own WebSocket as 'self'.
  const socket = publicUrl?.replace(/^http/, 'ws');
  const crashReports = sentryDsn && new URL(sentryDsn).origin;
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native for Web writes its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    // Files need a token, so the app fetches them and shows the blob.
    "img-src 'self' blob: data:",
    "font-src 'self'",
    "manifest-src 'self'",
    ["connect-src 'self' blob: data:", socket, crashReports].filter(Boolean).join(' '),
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export async function protect(app, config) {
  const headers = {
    'content-security-policy': contentPolicy(config),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    // A link's token is in the page's address.
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    ...(config.publicUrl?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });

  if (config.corsOrigins.length === 0) return;
  await app.register(import('@fastify/cors'), {
    origin: config.corsOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 600,
  });
}
