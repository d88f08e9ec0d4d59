import type { Middleware } from 'koa';
import helmet from 'koa-helmet';

const SELF = "'self'";
const NONE = "'none'";

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Scripts come only from our own files, and a page can send what it holds nowhere but to `servers`. */
const policyFor = (servers: string[], tileServers: string[]) =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        // The phone's barcode decoder is WebAssembly. This does not allow `eval`.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        connectSrc: servers,
        // MUI and React Native for Web write their style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:', ...tileServers],
        fontSrc: [SELF, 'data:'],
        // Receipts and reports are printed from a frame.
        frameSrc: [SELF, 'blob:'],
        frameAncestors: [SELF],
        formAction: [SELF],
        baseUri: [NONE],
      },
    },
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });

/** On a developer's own machine, the phone's web build may also be pointed at another server there. */
export const securityHeaders = ({ mapboxToken }: { mapboxToken?: string }): Middleware => {
  const strict = policyFor([SELF], mapboxToken ? ['https://api.mapbox.com'] : []);
  const local = policyFor([SELF, ...LOOPBACK_HOSTS.map((host) => `http://${host}:*`)], []);
  return (ctx, next) => (ctx.path === '/' && LOOPBACK_HOSTS.includes(ctx.hostname) ? local : strict)(ctx, next);
};
