// From a fresh clone to the demo. Later runs skip whatever is already in place.
import { installDependencies } from './lib/dependencies.js';
import { main } from './lib/run.js';
import { buildWebApp } from './lib/web-build.js';

await main(async () => {
  await installDependencies(buildWebApp);
  console.error('\n▶ Starting the demo');
  // In this process, so that a signal sent to it reaches the server.
  const { runCommandLine } = await import('../server/src/cli/index.js');
  return runCommandLine(['demo', ...process.argv.slice(2)]);
});
