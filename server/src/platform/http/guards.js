import helmet from '@fastify/helmet';
import { MINUTE } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { LRUCache } from 'lru-cache';

const tileOrigin = (template) => /^https?:\/\/[^/]+/.exec(template)[0].replace('{s}', '*');

// The API's answers are data, never pages, so they need few headers. A poll would otherwise be mostly headers.
const API_HEADERS = { 'content-security-policy': "default-src 'none'", 'x-content-type-options': 'nosniff' };

const pageHeaders = ({ mapTileUrl }) => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:', ...(mapTileUrl ? [tileOrigin(mapTileUrl)] : [])],
      connectSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  referrerPolicy: { policy: 'strict-origin' },
  // The operator's other subdomains are not ours to force onto HTTPS.
  strictTransportSecurity: { includeSubDomains: false },
});

// Counted in memory, since a flood must not cost a write each. The limits that guard sign-in are in the database.
function limitFloods(app, requestsPerMinute) {
  const counters = new LRUCache({ max: 100_000, ttl: MINUTE, memoMethod: () => ({ requests: 0 }) });
  app.addHook('preParsing', (request, reply, payload, done) => {
    if (!request.ctx) return done();
    const counter = counters.memo(request.ctx.user?.id ?? request.ip);
    counter.requests += 1;
    if (counter.requests <= requestsPerMinute) return done();
    reply.header('retry-after', 60);
    return done(new Refusal('too_many_requests', { params: { minutes: 1 } }));
  });
}

/** For the part of the server that sends the web app. */
export const guardPages = (app, settings) => app.register(helmet, pageHeaders(settings));

export function addGuards(app, settings) {
  app.addHook('onRequest', (request, reply, done) => {
    // On the raw response, where a page's own headers replace them.
    for (const name in API_HEADERS) reply.raw.setHeader(name, API_HEADERS[name]);
    done();
  });
  if (settings.requestsPerMinute > 0) limitFloods(app, settings.requestsPerMinute);
}
