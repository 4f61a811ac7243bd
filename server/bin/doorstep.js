#!/usr/bin/env node
import { runCommandLine } from '../src/cli/index.js';

// Exits outright, since a failed start can leave a database connection open.
process.exit(await runCommandLine(process.argv.slice(2)));
