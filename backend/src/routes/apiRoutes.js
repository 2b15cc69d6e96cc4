import { MAX_PUSH_BYTES } from '@kirana/core/limits';
import compression from 'compression';
import express from 'express';
import { authController } from '../controllers/authController.js';
import { healthController } from '../controllers/healthController.js';
import { shopController } from '../controllers/shopController.js';
import { authenticate } from '../middleware/authenticate.js';
import { limitPerAccount, limitPerAddress } from '../middleware/rateLimits.js';
import { neverCache } from '../middleware/securityHeaders.js';

export function apiRoutes(services, settings) {
  const auth = authController(services);
  const shop = shopController(services);
  const smallBody = express.json({ limit: '16kb' });
  const signingIn = [neverCache, limitPerAddress(settings.signInCallsAMinute), smallBody];
  // The token is checked first, so that a stranger's body is never parsed.
  const signedIn = [
    neverCache,
    authenticate(services.sessions),
    limitPerAccount(settings.accountCallsAMinute),
  ];

  return express
    .Router()
    .post('/sync/push', signedIn, express.json({ limit: MAX_PUSH_BYTES }), shop.push)
    .get('/sync/pull', signedIn, compression(), shop.pull)
    .post('/shop', signedIn, smallBody, shop.create)
    .put('/shop', signedIn, smallBody, shop.update)
    .delete('/account', signedIn, shop.deleteAccount)
    .post('/auth/otp/request', signingIn, auth.requestCode)
    .post('/auth/otp/verify', signingIn, auth.verifyCode)
    .post('/auth/refresh', signingIn, auth.refresh)
    .post('/auth/signout', signingIn, auth.signOut)
    .get('/health', neverCache, healthController(services));
}
