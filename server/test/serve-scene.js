// Forked by the app's Jest tests, which can't load the server themselves. It sends them a stand-in's address and people.
import { setScene } from './scene.js';
import { openStandIn } from './stand-in.js';

const world = await openStandIn();
const url = await world.app.listen({ host: '127.0.0.1', port: 0 });
const { admin, households, shared } = await setScene(world);
const [{ customer, mechanic, ids }] = households;
const sessionOf = async (person) => ({ token: person.token, user: await person.get('/me') });

process.on('disconnect', () => {
  world.app.server.closeAllConnections();
  world.close();
});
process.send({
  url,
  ids: { ...ids, ...shared },
  sessions: { customer: await sessionOf(customer), mechanic: await sessionOf(mechanic), admin: await sessionOf(admin) },
});
