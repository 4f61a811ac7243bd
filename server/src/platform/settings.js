import { resolve } from 'node:path';

export function readSettings(env) {
  const dataFolder = resolve(env.DOORSTEP_DATA ?? 'data');
  return {
    port: Number(env.PORT ?? 3000),
    host: env.HOST ?? '127.0.0.1',
    dataFolder,
    databaseUrl: env.DATABASE_URL,
    databaseFile: resolve(dataFolder, 'doorstep.sqlite'),
    mapTileUrl: env.MAP_TILE_URL,
    logLevel: env.LOG_LEVEL ?? 'info',
    demo: false,
  };
}
