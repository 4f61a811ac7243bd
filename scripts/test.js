// `node scripts/test.js` runs every stage. `node scripts/test.js STAGE [ARGUMENTS]` runs one.
import { installDependencies } from './lib/dependencies.js';
import { SetupError, main, step } from './lib/run.js';
import { SPARE_TIME_STAGES, STAGES } from './lib/stages.js';
import { buildWebApp } from './lib/web-build.js';

const [only, ...args] = process.argv.slice(2);

// A stage that can't start fails alone, so one missing program doesn't hide the other results.
async function runStage(name) {
  const startedAt = Date.now();
  const counts = await step(name, () => STAGES[name](args)).catch((error) => {
    if (!(error instanceof SetupError)) throw error;
    return { passed: 0, failed: 1, problem: error.message };
  });
  return { name, seconds: Math.round((Date.now() - startedAt) / 1000), ...counts };
}

async function runInTurn(names) {
  const results = [];
  for (const name of names) results.push(await runStage(name));
  return results;
}

async function runAll() {
  const others = Object.keys(STAGES).filter((name) => !SPARE_TIME_STAGES.includes(name));
  return (await Promise.all([runInTurn(others), runInTurn(SPARE_TIME_STAGES)])).flat();
}

await main(async () => {
  if (only && !STAGES[only]) throw new SetupError(`The stages are: ${Object.keys(STAGES).join(', ')}.`);
  // Two stages that run side by side need the web build.
  await installDependencies(only ? undefined : buildWebApp);

  const results = only ? [await runStage(only)] : await runAll();

  console.log();
  for (const { name, passed, failed, seconds, problem } of results) {
    console.log(`${failed ? '✖' : '✔'} ${name.padEnd(11)}${`${passed}/${passed + failed}`.padStart(10)}  ${seconds} s`);
    if (problem) console.log(`  ${problem}`);
  }
  const total = (key) => results.reduce((sum, result) => sum + result[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return total('failed') ? 1 : 0;
});
