import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatReport } from './formatReport.js';
import { readRecording } from './readRecording.js';
import { replayRun } from './replayRun.js';

const USAGE = `Usage: npm run replay -- [--json] FILE...
Each FILE is JSON: { goalPaceSecPerKm, fixes: [{ t, lat, lon, accuracyM, speedMps }] }, t in ms.`;

function reportFailure(subject, error) {
  // JSON.parse quotes the input, line breaks and control characters included.
  console.error(`${subject}: ${error.message.replace(/[\s\p{Cc}]+/gu, ' ')}`);
  process.exitCode = 1;
}

function replayFile(fileName, isJson) {
  // npm runs a script in the project root; INIT_CWD is where the user ran npm.
  const recording = readRecording(resolve(process.env.INIT_CWD ?? '', fileName));
  const result = replayRun(recording);
  console.log(isJson ? JSON.stringify(result) : formatReport(fileName, recording, result));
}

function runCommand() {
  const { values, positionals: fileNames } = parseArgs({
    options: { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (fileNames.length === 0) throw new Error('no FILE given; see --help');
  for (const fileName of fileNames) {
    try {
      replayFile(fileName, values.json);
    } catch (error) {
      reportFailure(fileName, error);
    }
  }
}

try {
  runCommand();
} catch (error) {
  reportFailure('replay', error);
}
