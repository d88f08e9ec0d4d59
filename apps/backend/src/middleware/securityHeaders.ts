import helmet from 'koa-helmet';

export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The phone app's web build can be pointed at another company's server.
        connectSrc: ['*', 'blob:', 'data:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        frameSrc: ["'self'", 'blob:'],
        // The demo and a trial on a local network run over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
