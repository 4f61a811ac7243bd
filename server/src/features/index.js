import { readdirSync } from 'node:fs';

const files = readdirSync(new URL('.', import.meta.url), { recursive: true }).sort();

async function gather(pattern) {
  const modules = await Promise.all(files.filter((file) => pattern.test(file)).map((file) => import(`./${file}`)));
  return modules.flatMap((module) => module.default);
}

// A feature joins the server by having files with these names, each exporting a list.
export const featureRoutes = await gather(/\broutes\.js$/);
export const featureTasks = await gather(/\btasks\.js$/);
