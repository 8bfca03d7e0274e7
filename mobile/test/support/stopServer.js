const { once } = require('node:events');

module.exports = async () => {
  globalThis.crewlineServer.disconnect();
  await once(globalThis.crewlineServer, 'exit');
};
