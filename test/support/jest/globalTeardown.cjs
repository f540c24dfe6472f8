const {once} = require('node:events');

module.exports = async function stopServerProcess() {
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
};
