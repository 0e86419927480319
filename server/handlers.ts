import { authHandlers } from './auth/auth-handlers';
import { companyHandlers } from './company/company-handlers';
import { documentHandlers } from './documents/document-handlers';
import type { Handlers } from './http/handler';
import { reserveSsccs } from './pallets/reserve-ssccs';
import { postingHandlers } from './postings/posting-handlers';
import { exchangePresence } from './presence/exchange-presence';
import { reportActivity } from './reports/activity';
import { traceCode } from './reports/trace';
import { userHandlers } from './users/user-handlers';

export const handlers: Handlers = {
  health: async () => ({ service: 'dockbeam' }),
  async ready({ store }) {
    await store.checkConnection();
    return { service: 'dockbeam' };
  },
  ...authHandlers,
  ...companyHandlers,
  ...userHandlers,
  ...documentHandlers,
  ...postingHandlers,
  presence: exchangePresence,
  reserveSsccs,
  trace: traceCode,
  activity: reportActivity,
};
