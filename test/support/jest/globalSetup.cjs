const {fork} = require('node:child_process');
const path = require('node:path');

module.exports = async function startServerProcess() {
  const child = fork(path.join(__dirname, 'serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = child;
  process.env.TEST_SERVER_URLS = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', code =>
      reject(new Error(`The test server process exited with code=${code}`)),
    );
  });
};
