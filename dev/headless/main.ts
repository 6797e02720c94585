/** `npm run -s headless -- --data DIR [--canned]`: one JSON command a line. */
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { describeError } from '../../src/common/app-error';
import { startCannedEngines } from '../engines/canned-engines';
import { startRealEngines } from '../engines/real-engines';
import {
  installModels,
  startNodeApp,
  stopNodeApp,
  waitForBackgroundWork,
  type NodeApp,
} from '../node/node-app';
import { COMMANDS } from './commands';

const commandSchema = z.looseObject({ do: z.enum([...COMMANDS.keys()]) });

function logError(error: unknown): void {
  console.error(describeError(error));
}

async function answerLine(app: NodeApp, line: string): Promise<object> {
  try {
    const { do: name, ...fields } = commandSchema.parse(JSON.parse(line));
    return await COMMANDS.get(name)!(app, fields);
  } catch (error) {
    if (error instanceof SyntaxError) {
      return { error: `The command is not valid JSON: ${error.message}` };
    }
    return {
      error:
        error instanceof z.ZodError
          ? z.prettifyError(error)
          : describeError(error),
    };
  }
}

async function runHeadless(): Promise<void> {
  const { values } = parseArgs({
    options: { data: { type: 'string' }, canned: { type: 'boolean' } },
  });
  if (values.data === undefined) {
    throw new Error('Usage: npm run -s headless -- --data DIR [--canned]');
  }
  console.error(
    values.canned
      ? 'Using canned engines.'
      : 'Preparing the real engines and their models.',
  );
  const engines = await (values.canned
    ? startCannedEngines()
    : startRealEngines());
  try {
    const app = await startNodeApp({
      rootDirectory: resolve(values.data),
      engines,
      onError: logError,
    });
    // Commands that need no model still work after a failed download.
    await installModels(app).catch(logError);
    for await (const line of createInterface({ input: process.stdin })) {
      if (line.trim() !== '') {
        console.log(JSON.stringify(await answerLine(app, line.trim())));
      }
    }
    await waitForBackgroundWork(app);
    await stopNodeApp(app);
  } finally {
    await engines.closeEngineSet();
  }
}

runHeadless().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
