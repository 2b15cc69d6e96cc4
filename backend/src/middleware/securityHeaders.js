import helmet from 'helmet';

export const securityHeaders = ({ tls, trustProxy }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // react-native-web writes its styles inline, and a printed document inherits this policy.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // It would break plain HTTP on loopback, and under HTTPS 'self' allows nothing else.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: Boolean(tls || trustProxy) && { includeSubDomains: false },
  });

export function neverCache(_req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}
