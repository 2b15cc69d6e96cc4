import { createAccountService } from './accountService.js';
import { createCodeService } from './codeService.js';
import { createSessionService } from './sessionService.js';
import { createShopService } from './shopService.js';
import { printCode, sendThroughGateway } from './smsService.js';
import { createSyncService } from './syncService.js';

export function createServices({ db, secret, smsGatewayUrl, showCode = printCode }) {
  const sendCode = smsGatewayUrl ? sendThroughGateway(smsGatewayUrl) : showCode;
  const codes = createCodeService({ db, secret, sendCode });
  const sessions = createSessionService({ db, secret });
  return {
    codes,
    sessions,
    accounts: createAccountService({ db, codes, sessions }),
    shops: createShopService({ db }),
    sync: createSyncService({ db }),
    checkDatabase: () => db.read((sql) => sql.select('SELECT 1 FROM accounts LIMIT 1')),
  };
}
