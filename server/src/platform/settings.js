import { resolve } from 'node:path';
import { parseCompanyPhone } from '@doorstep/core/phones';
import * as z from 'zod';
import { OperatorError } from './operator-error.js';
import { placeholdersIn, SMS_TEMPLATES } from './sms/templates.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const address = (protocol, example) => z.url({ protocol, normalize: false, error: `must look like ${example}` });
const secret = z.string().min(32, { error: 'must be at least 32 characters. Make one with: openssl rand -hex 32' });
const dltId = z.string().regex(/^\d{1,30}$/, { error: 'must be the digits that the DLT portal gave you' });

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = z
  .string()
  .transform((list) => list.split(/[\s,]+/))
  .refine((list) => list.every((entry) => proxy.safeParse(entry).success), {
    error: 'must list your proxies’ IP addresses or ranges, such as 127.0.0.1,10.0.0.0/24',
  });

const templateVariable = (template, part) => `SMS_${template.toUpperCase()}_${part}`;

function templateVariables([template, wording]) {
  const placeholders = (text) => placeholdersIn(text).sort().join('} and {');
  return {
    [templateVariable(template, 'ID')]: dltId.optional(),
    [templateVariable(template, 'TEXT')]: z
      .string()
      .refine((text) => placeholders(text) === placeholders(wording), {
        error: `must hold {${placeholders(wording)}}, where the DLT portal shows {#var#}`,
      })
      .default(wording),
  };
}

/** Every setting, by its name in the environment. docs/operations.md and .env.example explain them. */
export const VARIABLES = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DOORSTEP_DATA: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, { error: 'must look like postgres://USER:PASSWORD@HOST/DATABASE' })
    .optional(),
  TRUST_PROXY: proxies.optional(),
  WEB_ORIGIN: address(/^https?$/, 'http://localhost:8081').optional(),
  REQUESTS_PER_MINUTE: wholeNumber(0, 1e9).default(3000),
  LOG_LEVEL: z.enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(', ')}` }).default('info'),
  METRICS_PORT: wholeNumber(1, 65535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),

  SMS_GATEWAY_URL: address(
    /^https?$/,
    'http://127.0.0.1:13013/cgi-bin/sendsms?username=USER&password=PASSWORD',
  ).optional(),
  SMS_SENDER: z.string().max(15, { error: 'must be your registered header, such as DRSTEP' }).optional(),
  SMS_DLT_ENTITY_ID: dltId.optional(),
  ...Object.assign({}, ...Object.entries(SMS_TEMPLATES).map(templateVariables)),
  SMS_PER_HOUR: wholeNumber(1, 1e6).default(2000),

  BANK_NOTICE_SECRET: secret.optional(),
  CALL_BRIDGE_NUMBER: z
    .string()
    .transform(parseCompanyPhone)
    .refine(Boolean, { error: 'must be an Indian phone number, such as +918040001234' })
    .optional(),
  CALL_BRIDGE_SECRET: secret.optional(),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[\w.{}:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})\S+$/, {
      error: 'must look like https://tiles.example.com/{z}/{x}/{y}.png',
    })
    .optional(),
  MAP_CREDIT: z.string().optional(),
});

const WHY_NEEDED = {
  SMS_GATEWAY_URL: 'Sign-in codes leave through it. To try Doorstep without one, run `doorstep demo`',
  DATABASE_URL: 'It names the PostgreSQL database to move to',
  CALL_BRIDGE_SECRET: 'Your phone system needs it to resolve calls to CALL_BRIDGE_NUMBER',
};

/** Names every fault at once, and never repeats a value, which may be a password. */
function checkedVariables(given, needed) {
  const { data, error } = VARIABLES.safeParse(given);
  const missing = [...needed, ...(given.CALL_BRIDGE_NUMBER ? ['CALL_BRIDGE_SECRET'] : [])].filter(
    (name) => !given[name],
  );
  const faults = new Set([
    ...missing.map((name) => `${name} is not set. ${WHY_NEEDED[name]}.`),
    ...(error?.issues ?? []).map(({ path, message }) => `${path[0]} ${message}`),
  ]);
  if (faults.size === 0) return data;
  throw new OperatorError(['Check these settings, in the environment or .env:', ...faults].join('\n  '));
}

/** An empty variable counts as unset. `defaults` replaces those above, and `needed` lists what must be given. */
export function readSettings(env, { defaults, needed = [] } = {}) {
  const entries = Object.keys(VARIABLES.shape).map((name) => [name, env[name]?.trim() || defaults?.[name]]);
  const values = checkedVariables(Object.fromEntries(entries), needed);
  const dataFolder = resolve(values.DOORSTEP_DATA);
  const templateNamed = (name) => ({
    id: values[templateVariable(name, 'ID')],
    text: values[templateVariable(name, 'TEXT')],
  });
  return {
    port: values.PORT,
    host: values.HOST,
    dataFolder,
    databaseUrl: values.DATABASE_URL,
    databaseFile: resolve(dataFolder, 'doorstep.sqlite'),
    trustedProxies: values.TRUST_PROXY,
    webOrigin: values.WEB_ORIGIN && new URL(values.WEB_ORIGIN).origin,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    logLevel: values.LOG_LEVEL,
    metrics: values.METRICS_PORT && { port: values.METRICS_PORT, host: values.METRICS_HOST },
    sms: {
      gatewayUrl: values.SMS_GATEWAY_URL,
      sender: values.SMS_SENDER,
      entityId: values.SMS_DLT_ENTITY_ID,
      perHour: values.SMS_PER_HOUR,
      templates: Object.fromEntries(Object.keys(SMS_TEMPLATES).map((name) => [name, templateNamed(name)])),
    },
    bankNoticeSecret: values.BANK_NOTICE_SECRET,
    callBridgeNumber: values.CALL_BRIDGE_NUMBER,
    callBridgeSecret: values.CALL_BRIDGE_SECRET,
    mapTileUrl: values.MAP_TILE_URL,
    mapCredit: values.MAP_CREDIT,
    demo: false,
  };
}
