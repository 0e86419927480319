import type { companyRoutes, ConnectionFinding } from '@dockbeam/core/api/company';
import type { RouteResponse } from '@dockbeam/core/api/routes';
import { ErpFault } from '../erp/erp-fault';
import type { Handlers } from '../http/handler';
import { requireConnection, saveCompanySetup } from './companies';

const toFinding = ({ advice, message }: ErpFault): ConnectionFinding =>
  advice.finding ?? { code: 'unreachable', message, detail: message };

export const companyHandlers: Handlers<keyof typeof companyRoutes> = {
  saveCompany: (context, { body }) => saveCompanySetup(context, context.company.id, body),

  async testConnection({ erp, company }, { body }) {
    const connection = body.connection ?? requireConnection(company);
    const findings = await erp.connect(connection).testConnection(body.settings ?? company.settings);
    const connected = findings.length === 0;
    return {
      connected,
      message: connected ? 'Connected' : findings.map(({ message }) => message).join('\n'),
      findings,
    };
  },

  async erpChoices({ erp }, { body: { erpCompanyId, ...environment } }) {
    const choices: RouteResponse<'erpChoices'> = { companies: [], locations: [], findings: [] };
    try {
      choices.companies = await erp.listCompanies(environment);
      if (erpCompanyId) choices.locations = await erp.connect({ ...environment, erpCompanyId }).listLocations();
    } catch (error) {
      if (!(error instanceof ErpFault)) throw error;
      choices.findings.push(toFinding(error));
    }
    return choices;
  },

  locations: async ({ erp, company }) => ({ locations: await erp.connect(requireConnection(company)).listLocations() }),
};
