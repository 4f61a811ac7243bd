// Installs whichever of the tests' programs are missing. For Debian, as root.
import { PROGRAMS, requireProgram } from './lib/programs.js';
import { main } from './lib/run.js';

await main(async () => {
  for (const name of Object.keys(PROGRAMS)) await requireProgram(name);
});
