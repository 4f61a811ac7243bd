// Each stage takes the arguments given after its name, and resolves to { passed, failed }.
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { testFiles } from './files.js';
import { withTestDatabase } from './postgres.js';
import { requireProgram } from './programs.js';
import { EXPO_ENV, ROOT, SetupError, run } from './run.js';
import { buildWebApp } from './web-build.js';

const runTool = (path, args, options) => run(process.execPath, [join(ROOT, 'node_modules', path), ...args], options);
const inMobile = { cwd: join(ROOT, 'mobile') };

const countExitCodes = (codes) => ({
  passed: codes.filter((code) => code === 0).length,
  failed: codes.filter((code) => code !== 0).length,
});

async function withScratchFolder(work) {
  const folder = mkdtempSync(join(tmpdir(), 'doorstep-test-'));
  try {
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** A runner that crashes, or finds nothing to run, counts as one failure. */
function countReport(runTests, readCounts) {
  return withScratchFolder(async (folder) => {
    const report = join(folder, 'report');
    const code = await runTests(report);
    const { passed, failed } = existsSync(report) ? readCounts(readFileSync(report, 'utf8')) : { passed: 0, failed: 0 };
    return { passed, failed: Math.max(failed, code !== 0 || passed === 0 ? 1 : 0) };
  });
}

async function nodeTests(folders, args, env) {
  const flags = args.filter((arg) => arg.startsWith('--'));
  const named = args.filter((arg) => !flags.includes(arg));
  const files = (named.length ? named : folders).flatMap((path) => (path.endsWith('.js') ? path : testFiles(path)));
  // Given no files, Node would run everything that looks like a test, this script included.
  if (files.length === 0) throw new SetupError(`There are no tests in ${named.join(', ')}.`);
  const reporters = (report) => [
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
  ];
  const concurrency = `--test-concurrency=${Math.min(availableParallelism(), 4)}`;
  return countReport(
    (report) => run(process.execPath, ['--test', concurrency, ...reporters(report), ...flags, ...files], { env }),
    (tap) => {
      const total = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
      return { passed: total('pass'), failed: total('fail') + total('cancelled') };
    },
  );
}

const databaseTests = (folders, args) =>
  withTestDatabase((url) => nodeTests(folders, args, { TEST_DATABASE_URL: url }));

/** These wait for nothing but the processor, so they can run beside the rest, in the time that those spend waiting. */
export const SPARE_TIME_STAGES = ['phones', 'lint', 'package'];

export const STAGES = {
  lint: async () =>
    countExitCodes(
      await Promise.all([
        runTool('eslint/bin/eslint.js', ['--max-warnings=0', '.'], { spareTime: true }),
        runTool('prettier/bin/prettier.cjs', ['--check', '--log-level=warn', '.'], { spareTime: true }),
      ]),
    ),

  core: (args) => nodeTests(['core'], args),

  async server(args) {
    await requireProgram('poppler');
    return databaseTests(['server'], args);
  },

  components: (args) =>
    countReport(
      (report) => runTool('jest/bin/jest.js', ['--ci', '--json', `--outputFile=${report}`, ...args], inMobile),
      (json) => {
        const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(json);
        return { passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites };
      },
    ),

  async browser(args) {
    const chromium = await requireProgram('chromium');
    await buildWebApp();
    return countReport(
      (report) =>
        runTool('@playwright/test/cli.js', ['test', '--reporter=list,json', ...args], {
          env: { CHROMIUM_PATH: chromium, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
        }),
      (json) => {
        const { expected, unexpected, flaky } = JSON.parse(json).stats;
        return { passed: expected, failed: unexpected + flaky };
      },
    );
  },

  async system(args) {
    await requireProgram('kannel');
    return databaseTests(['system-tests/faults', 'system-tests/operations'], args);
  },

  async package(args) {
    await buildWebApp();
    return nodeTests(['system-tests/package'], args);
  },

  // Hermes' compiler ships for x64 only.
  phones: () =>
    withScratchFolder(async (folder) => {
      const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
      // Metro's shared cache remembers the map component's path from any other checkout, so this one has its own.
      const env = { ...EXPO_ENV, TMPDIR: join(ROOT, 'node_modules/.cache/phones') };
      mkdirSync(env.TMPDIR, { recursive: true });
      const codes = [];
      for (const platform of ['android', 'ios']) {
        const args = ['export', '--platform', platform, '--output-dir', join(folder, platform), ...bytecode];
        codes.push(await runTool('expo/bin/cli', args, { ...inMobile, env, spareTime: true }));
      }
      return countExitCodes(codes);
    }),
};
