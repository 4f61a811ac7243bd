import { Refusal } from '@doorstep/core/refusal';
import { IN_MEMORY } from '../src/platform/database/sqlite.js';
import { openWorld } from './world.js';

const REFUSALS = { 401: 'signed_out', 409: 'status_changed' };

/**
 * The real routes on an in-memory database, behind a switch. `force(route, fault)` takes a route as it is declared,
 * such as 'POST /bookings', and holds until `restore()`. The fault is 401, 409, the code of any refusal, or 'timeout'.
 * A timeout is the worst kind: the server does the work, and its answer never arrives.
 */
export async function openStandIn(options) {
  const world = await openWorld({ ...options, settings: { ...options?.settings, databaseFile: IN_MEMORY } });
  const faults = new Map();
  const faultFor = (request) => faults.get(`${request.method} ${request.routeOptions.url}`);

  world.app.addHook('preHandler', async (request) => {
    const fault = faultFor(request);
    if (fault && fault !== 'timeout') throw new Refusal(REFUSALS[fault] ?? fault);
  });
  world.app.addHook('onSend', (request, reply, payload, send) => {
    if (faultFor(request) !== 'timeout') send();
  });

  function force(route, fault) {
    const [method, url] = route.split(' ');
    if (!world.app.hasRoute({ method, url })) throw new Error(`There is no route ${route}`);
    faults.set(route, fault);
  }

  return { ...world, force, restore: () => faults.clear() };
}
