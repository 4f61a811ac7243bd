// Plays random actions by every role against the server and against a small model written from the rules alone.
// Each player acts on the version that they last looked at, as a real screen does.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { statusPath } from '@doorstep/core/booking-status';
import { sum } from '@doorstep/core/money';
import fc from 'fast-check';
import { bookPart, stockBrakes } from '../../../test/price-book.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

const RUNS = { numRuns: 14, seed: 20300109 };
const ON_SITE = ['arrived', 'picked_up', 'in_progress', 'dropped'];

// What the server should do with each action: `allowed` says whether it succeeds, and `apply` what then changes.
const PLAYS = {
  propose: {
    role: 'mechanic',
    plan({ model, url, book }, { item, price, variant }) {
      const rival = variant === 0 ? item : undefined;
      const terms = variant === 1 ? bookPart(book.disc, { price }) : { kind: 'extra', name: 'Work', price };
      const listPrice = variant === 1 ? 2600_00 : Infinity;
      return {
        request: ['post', `${url}/items`, { ...terms, alternativeTo: rival?.id }],
        allowed: ON_SITE.includes(model.status) && price <= listPrice && (!rival || rival.state === 'pending'),
        apply: ({ id }) =>
          model.items.push({ id, choice: rival?.choice ?? id, state: 'pending', version: 1, price, listPrice }),
      };
    },
  },
  revise: {
    role: 'mechanic',
    plan: (_, { item, seen, price }) => ({
      request: ['patch', `/items/${item.id}`, { price, version: seen.version }],
      allowed: isCurrent(item, seen) && price <= item.listPrice,
      apply: () => Object.assign(item, { version: item.version + Number(price !== item.price), price }),
    }),
  },
  withdraw: { role: 'mechanic', plan: answering('withdrawn') },
  decline: { role: 'owner', plan: answering('declined') },
  approve: {
    role: 'owner',
    plan: (game, { item, seen }) => ({
      ...answering('approved')(game, { item, seen }),
      apply() {
        for (const other of pendingIn(game.model).filter(({ choice }) => choice === item.choice))
          other.state = 'withdrawn';
        // The price on the owner's screen, and not the one on the server.
        Object.assign(item, { state: 'approved', billed: seen.price });
      },
    }),
  },
  unfit: {
    role: 'mechanic',
    plan: ({ model }, { item }) => ({
      request: ['post', `/items/${item.id}/not-fitted`, {}],
      allowed: item.state === 'approved' && (ON_SITE.includes(model.status) || item.billed === undefined),
      apply: () => delete item.billed,
    }),
  },
  step: {
    role: 'mechanic',
    plan({ model, url, path, handoverCode }) {
      const status = path[path.indexOf(model.status) + 1];
      return {
        request: ['patch', `${url}/status`, { status, handoverCode }],
        allowed: !['requested', 'paid'].includes(status) && (status !== 'completed' || pendingIn(model).length === 0),
        apply: () => (model.status = status),
      };
    },
  },
};

const isCurrent = (item, seen) => item.state === 'pending' && item.version === seen.version;
const pendingIn = (model) => model.items.filter((item) => item.state === 'pending');

function answering(approval) {
  return (_, { item, seen }) => ({
    request: ['patch', `/items/${item.id}`, { approval, version: seen.version }],
    allowed: isCurrent(item, seen),
    apply: () => (item.state = approval),
  });
}

const often = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, times]) => Array(times).fill(value)));

const move = fc.record({
  play: often({ propose: 3, revise: 3, approve: 5, decline: 2, withdraw: 1, unfit: 1, step: 3 }),
  by: often({ rightful: 16, owner: 1, mechanic: 1, admin: 1, stranger: 1 }),
  looksFirst: fc.boolean(),
  retry: often({ none: 3, sameKey: 1 }),
  aim: often({ pending: 3, any: 1 }),
  pick: fc.nat(50),
  variant: fc.nat(2),
  price: fc.nat(3000_00),
});

async function play(game, { play: name, by, looksFirst, retry, aim, pick, ...choices }, tally) {
  const { model, players, screens } = game;
  const role = by === 'rightful' ? PLAYS[name].role : by;
  const pool = aim === 'pending' && name !== 'unfit' && pendingIn(model).length > 0 ? pendingIn(model) : model.items;
  const item = pool[pick % pool.length];
  const onScreen = `${role} ${item.id}`;
  if (looksFirst || !screens.has(onScreen))
    screens.set(
      onScreen,
      game.latest.items.find(({ id }) => id === item.id),
    );

  const { request, allowed, apply } = PLAYS[name].plan(game, { ...choices, item, seen: screens.get(onScreen) });
  const [verb, url, body] = request;
  const headers = { 'idempotency-key': randomUUID() };
  const answer = await players[role].try[verb](url, body, headers);
  if (retry === 'sameKey') assert.deepEqual((await players[role].try[verb](url, body, headers)).body, answer.body);

  assert.ok(answer.status < 500);
  assert.equal(answer.status === 200, allowed && role === PLAYS[name].role, `${name} by ${role}: ${answer.code}`);
  if (answer.status === 200) apply(answer.body);
  tally.add(`${name} ${answer.code ?? 'done'}`);

  game.latest = await players.owner.get(game.url);
  assert.equal(game.latest.total, game.quote + sum(model.items.map(({ billed = 0 }) => billed)));
  assert.equal(game.latest.status, model.status);
  assert.deepEqual(
    game.latest.items.map(({ approval, version, price }) => [approval, version, price]),
    model.items.map(({ state, version, price }) => [state, version, price]),
  );
}

describeOnBoth('a job played at random', (world) => {
  test('the total is always the quote plus what the owner approved, at the prices that they saw', async () => {
    const book = await stockBrakes(world);
    const stranger = await world.make.owner();
    const tally = new Set();

    async function playJob(mode, status, moves) {
      const { booking, ...players } = await world.make.job({ mode, status, serviceId: book.service.id });
      const estimate = ({ id, price }) => ({ id, choice: id, state: 'pending', version: 1, price, listPrice: price });
      const game = {
        book,
        players: { ...players, stranger },
        url: `/bookings/${booking.id}`,
        path: statusPath(mode),
        handoverCode: booking.handoverCode,
        quote: mode === 'pickup' ? 1699_00 : 1500_00,
        model: { status, items: booking.items.map(estimate) },
        screens: new Map(),
        latest: booking,
      };
      for (const next of moves) await play(game, next, tally);
    }

    const modes = fc.constantFrom('doorstep', 'pickup');
    const moves = fc.array(move, { minLength: 30, maxLength: 40 });
    await fc.assert(fc.asyncProperty(modes, fc.constantFrom('en_route', 'arrived'), moves, playJob), RUNS);
    assert.deepEqual(await audit(world.ctx()), []);

    // The seed has to reach the cases that matter, or passing would show nothing.
    const wanted = [
      ...Object.keys(PLAYS).map((name) => `${name} done`),
      ...['item_changed', 'item_decided', 'wrong_role', 'not_found'].map((code) => `approve ${code}`),
      ...['propose items_closed', 'revise price_reason_required', 'step items_pending'],
    ];
    assert.deepEqual(
      wanted.filter((outcome) => !tally.has(outcome)),
      [],
    );
  });
});
