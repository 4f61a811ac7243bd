import helmet from '@fastify/helmet';
import { MINUTE } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { LRUCache } from 'lru-cache';

const tileOrigin = (template) => /^https?:\/\/[^/]+/.exec(template)[0].replace('{s}', '*');

const securityHeaders = ({ mapTileUrl, webOrigin }) => ({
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
  crossOriginResourcePolicy: { policy: webOrigin ? 'cross-origin' : 'same-origin' },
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

export async function addGuards(app, settings) {
  await app.register(helmet, securityHeaders(settings));
  if (settings.requestsPerMinute > 0) limitFloods(app, settings.requestsPerMinute);
}
