import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { DEFAULT_GOALS, parseGoal } from '../../src/domain/goals';
import { replayRoute } from './replayRoute';
import { replaySteps } from './replaySteps';

const USAGE = 'usage: npm run -s replay -- steps FILE [--goal STEPS] | route FILE';

function runCommand(): object {
  const { values, positionals } = parseArgs({
    options: { goal: { type: 'string', default: String(DEFAULT_GOALS.dailyGoal) } },
    allowPositionals: true,
  });
  const [command, filePath] = positionals;
  if ((command !== 'steps' && command !== 'route') || !filePath || positionals.length > 2) {
    throw new Error(USAGE);
  }
  const csvText = readFileSync(filePath, 'utf8');
  if (command === 'route') return replayRoute(csvText);

  const result = parseGoal(values.goal, 'daily');
  if (!result.isValid) throw new Error(`--goal "${values.goal}" is invalid. ${result.message}`);
  return replaySteps(csvText, result.goal);
}

try {
  console.log(JSON.stringify(runCommand()));
} catch (error) {
  console.error(`replay: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
