import { startServer } from '../../../backend/test/support/server.js';

const server = await startServer();
process.send(server.url);
process.once('disconnect', () => server.close());
