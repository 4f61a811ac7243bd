const { mkdir, rename, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const OUTPUT = join(__dirname, '../dist-cut');

/** Writes a cut-down copy of a package's file. It is renamed into place, since several exports may run at once. */
module.exports = async function saveCut(name, contents) {
  const path = join(OUTPUT, name);
  await mkdir(OUTPUT, { recursive: true });
  await writeFile(`${path}.${process.pid}`, contents);
  await rename(`${path}.${process.pid}`, path);
  return path;
};
