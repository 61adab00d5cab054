import { printChecks } from './commands/checkDeployment';
import { describeError } from './commands/describeError';
import { replayDeletionLog } from './commands/replayDeletionLog';
import { startServer } from './commands/startServer';
import { parseSettings, type Settings } from './settings';

const COMMANDS = new Map<string, (settings: Settings, argument?: string) => Promise<void>>([
  ['start', startServer],
  ['check', printChecks],
  ['replay-deletions', replayDeletionLog],
]);

const [commandName = 'start', argument] = process.argv.slice(2);
try {
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) throw new Error('Usage: main.js [start | check | replay-deletions BACKUP_TIME]');
  await runCommand(parseSettings(process.env), argument);
} catch (error) {
  console.error(`Wayfellow: ${commandName} failed. ${describeError(error)}`);
  process.exit(1);
}
