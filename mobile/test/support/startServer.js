const { fork } = require('node:child_process');

/** One real server for all of jest's workers, in a process of its own because it is made of ES modules. */
module.exports = async () => {
  const server = fork(require.resolve('./server.mjs'));
  globalThis.crewlineServer = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The test server did not start')));
  });
};
