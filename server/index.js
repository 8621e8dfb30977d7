import { startServer } from './httpServer.js';
import { parseSettings } from './settings.js';

function writeLog(entry) {
  console.log(JSON.stringify({ time: new Date().toISOString(), ...entry }));
}

try {
  const settings = parseSettings(process.env);
  const server = await startServer({ settings, writeLog });

  // Not `once`: under npm, one Ctrl-C arrives twice, and the second would end the process at once.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.stop();
      writeLog({ event: 'stopping', signal });
    });
  }
  writeLog({ event: 'listening', host: settings.host, port: server.port });
} catch (error) {
  console.error(`Cannot start the recap server: ${error.message}`);
  process.exitCode = 1;
}
