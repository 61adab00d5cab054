import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseReplayFile } from './replayFile';
import { replayRecords } from './replayRecords';

const filePath = process.argv[2];
if (!filePath) {
  console.error('Usage: npm run -s replay -- FILE');
  process.exit(2);
}

try {
  // npm runs scripts in the package root and keeps the caller's directory in INIT_CWD.
  const { timeZone, records } = parseReplayFile(
    readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath)),
  );
  console.log(JSON.stringify(replayRecords(timeZone, records), null, 2));
} catch (error) {
  console.error(`Cannot replay ${filePath}:\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
