import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { sendThroughKannel } from '../../server/src/platform/sms/kannel.js';
import { prepareKannel } from '../support/kannel.js';
import { until } from '../support/until.js';

const phone = '+919876543210';
const ACCEPTED = { accepted: true, problem: null };

/** Just enough of a carrier to take an SMPP bind and keep each submit_sm. */
async function startSmppCarrier(t) {
  const SUBMIT_SM = 4;
  const submitted = [];
  const server = createServer((socket) => {
    let unread = Buffer.alloc(0);
    socket.on('error', () => socket.destroy());
    socket.on('data', (chunk) => {
      unread = Buffer.concat([unread, chunk]);
      while (unread.length >= 16 && unread.length >= unread.readUInt32BE(0)) {
        const packet = unread.subarray(0, unread.readUInt32BE(0));
        unread = unread.subarray(packet.length);
        if (packet.readUInt32BE(4) === SUBMIT_SM) submitted.push(packet);
        const reply = Buffer.concat([packet.subarray(0, 16), Buffer.from('1\0')]);
        reply.writeUInt32BE(reply.length, 0);
        reply[4] = 0x80;
        socket.write(reply);
      }
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return { port: server.address().port, submitted };
}

test('Kannel delivers text as written, and each of its failures is told apart', async (t) => {
  const kannel = await prepareKannel(t);
  const settings = { gatewayUrl: kannel.url, sender: 'DRSTEP' };
  const send = (text, changes) => sendThroughKannel({ ...settings, ...changes }, { phone, text, validMinutes: 4 });

  assert.deepEqual(await send('Nobody is listening'), { accepted: false, problem: 'unreachable' });

  await kannel.startGateway();
  assert.deepEqual(await send('Held for the carrier'), { accepted: true, problem: 'line_down' });
  assert.deepEqual(await send('Hello', { gatewayUrl: `${kannel.url}x` }), {
    accepted: false,
    problem: 'wrong_password',
  });
  assert.deepEqual(await send('Hello', { sender: undefined }), { accepted: false, problem: 'refused' });

  await kannel.connectCarrier();
  const texts = ['123456 is your code', 'A&to=+911111111111 #1 100% ?', '₹800 का ब्रेक पैड'];
  for (const text of texts) assert.deepEqual(await send(text), ACCEPTED);
  const gatewayUrl = kannel.url.replace(/\/\/(.*)\?username=(.*)&password=(.*)/, '//$2:$3@$1');
  assert.deepEqual(await send('Account before the host', { gatewayUrl }), ACCEPTED);

  const expected = [...texts, 'Account before the host'].map((text) => ({ from: 'DRSTEP', to: phone, text }));
  const arrived = () => kannel.delivered.filter(({ text }) => text !== 'Held for the carrier');
  await until('all arrive', () => arrived().length >= expected.length);
  assert.deepEqual(arrived(), expected);
});

test('the DLT ids reach an SMPP carrier as TLVs', async (t) => {
  const carrier = await startSmppCarrier(t);
  const kannel = await prepareKannel(t, { smppPort: carrier.port });
  await kannel.start();
  const [entityId, templateId] = ['1201100000000000001', '1207100000000000002'];

  const settings = { gatewayUrl: kannel.url, sender: 'DRSTEP', entityId };
  assert.deepEqual(await sendThroughKannel(settings, { phone, text: 'Hello', templateId }), ACCEPTED);

  const packet = await until('the carrier has it', () => carrier.submitted[0]);
  const tlv = (tag, value) => Buffer.concat([Buffer.from([0x14, tag, 0, value.length]), Buffer.from(value)]);
  assert.ok(packet.includes(tlv(0, entityId)), 'entity id in 0x1400');
  assert.ok(packet.includes(tlv(1, templateId)), 'template id in 0x1401');
});
