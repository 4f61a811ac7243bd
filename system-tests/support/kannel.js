// The real Kannel, on loopback, with the configuration that the manual tells operators to use.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { requireProgram } from '../../scripts/lib/programs.js';
import { ROOT, freePort } from '../../scripts/lib/run.js';
import { scratchFolder } from './scratch.js';
import { until } from './until.js';

const PASSWORD = 'test-password';

function configuration(folder, ports, smppPort) {
  const shipped = readFileSync(join(ROOT, 'deploy/kannel.conf'), 'utf8')
    .replace('13000', ports.admin)
    .replace('smsbox-port = 13001', `smsbox-port = ${ports.box}`)
    .replace('sendsms-port = 13013', `sendsms-port = ${ports.send}`)
    .replaceAll('/var/log/kannel', folder)
    .replace(/CHANGE-ME-\w+-password/g, PASSWORD);
  if (smppPort)
    return shipped.replace('CHANGE-ME-carrier-host', '127.0.0.1').replace(/^port = 2775/m, `port = ${smppPort}`);
  const fakeLine = `group = smsc\nsmsc = fake\nsmsc-id = carrier\nport = ${ports.line}\nour-host = 127.0.0.1\n\n`;
  return shipped.replace(/group = smsc\n.*?\n\n/s, fakeLine);
}

function parseDelivery(line) {
  const [, from, to, kind, body] = line.match(/Got message \d+: <(\S+) (\S+) (text|ucs-2) (.*)>$/) ?? [];
  if (!from) return undefined;
  if (kind === 'text') return { from, to, text: body };
  const bytes = body.replaceAll('+', ' ').replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return { from, to, text: Buffer.from(bytes, 'latin1').swap16().toString('utf16le') };
}

const kill = async (child) => child?.kill('SIGKILL') && once(child, 'exit');

/** Its carrier is Kannel's `fakesmsc`, whose messages collect in `delivered`, or else the SMPP server at `smppPort`. */
export async function prepareKannel(t, { smppPort } = {}) {
  const programs = await requireProgram('kannel');
  const ports = { admin: await freePort(), box: await freePort(), send: await freePort(), line: await freePort() };
  const folder = scratchFolder();
  const file = join(folder, 'kannel.conf');
  writeFileSync(file, configuration(folder, ports, smppPort));

  const statusShows = (pattern) => async () =>
    pattern.test(await (await fetch(`http://127.0.0.1:${ports.admin}/status.txt?password=${PASSWORD}`)).text());
  const running = {};
  const kannel = {
    url: `http://127.0.0.1:${ports.send}/cgi-bin/sendsms?username=doorstep&password=${PASSWORD}`,
    delivered: [],

    async startGateway() {
      running.bearerbox = spawn(programs.bearerbox, [file], { stdio: 'ignore' });
      await until('bearerbox runs', statusShows(/Status: running/));
      running.smsbox = spawn(programs.smsbox, [file], { stdio: 'ignore' });
      await until('smsbox connects', statusShows(/smsbox:.*on-line/));
    },

    async connectCarrier() {
      if (!smppPort) {
        const args = ['-H', '127.0.0.1', '-r', String(ports.line), '-m', '0', '1 2 text unused'];
        running.carrier = spawn(programs.fakesmsc, args, { stdio: ['ignore', 'ignore', 'pipe'] });
        createInterface(running.carrier.stderr).on('line', (line) => {
          const message = parseDelivery(line);
          if (message) kannel.delivered.push(message);
        });
      }
      await until('the carrier connects', statusShows(/carrier.*\(online/));
    },

    async start() {
      await kannel.startGateway();
      await kannel.connectCarrier();
    },

    stop: () => Promise.all(Object.values(running).map(kill)),
  };
  t.after(kannel.stop);
  return kannel;
}
