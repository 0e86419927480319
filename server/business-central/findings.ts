import type { ConnectionFinding } from '@dockbeam/core/api/company';
import { ErpFault } from '../erp/erp-fault';

export type FindingCode = ConnectionFinding['code'];

/** Each message names the cause and what to do about it. */
const FINDING_MESSAGES: Record<FindingCode, (detail: string) => string> = {
  unreachable: (reason) =>
    `${reason} Check the server's internet access and Microsoft's service health, then try again.`,
  unknownTenant: (tenant) =>
    `Microsoft knows no tenant "${tenant}". Copy the tenant ID from the overview in the Microsoft Entra admin center.`,
  wrongSecret: () =>
    "Microsoft refused the server's client secret. Give the server the secret's value, not its ID, and restart it.",
  expiredSecret: () =>
    "The server's client secret has expired. Create a new one in the app registration, give it to the server and restart it.",
  noConsent: () =>
    'This tenant has not let Dockbeam in. Grant admin consent to API.ReadWrite.All, and enable the client ID on the Microsoft Entra Applications page in Business Central.',
  unknownEnvironment: (environment) =>
    `This tenant has no environment "${environment}". Copy its name from the Business Central admin center.`,
  unknownCompany: () => 'This environment has no such company. Pick the company from the list.',
  extensionMissing: () =>
    'The Dockbeam extension is not installed in this environment. Upload it in the Business Central admin center.',
  extensionTooOld: (version) =>
    `The Dockbeam extension (${version}) is too old for this server. Upload the one that came with the server.`,
  missingPermission: (permission) =>
    `Dockbeam lacks a permission in Business Central (${permission}). Assign its permission sets on the Microsoft Entra Applications page.`,
  unknownLocation: (code) => `This company has no location "${code}". Pick the default location from the list.`,
  unsupportedLocation: (code) =>
    `Location ${code} uses inventory put-aways or inventory picks, which Dockbeam cannot post. On its location card, switch them off or use warehouse documents instead.`,
  postingPolicy: () =>
    'Business Central would hide warehouse posting errors. In Warehouse Setup, set the receipt and shipment posting policies to "Stop and show the first posting error".',
  noOverReceiptCode: (pct) =>
    `The over-receipt tolerance is ${pct}%, but Business Central has no over-receipt code that allows it. Add one that needs no approval, or set the tolerance to 0.`,
};

export const createFinding = (code: FindingCode, detail = ''): ConnectionFinding => ({
  code,
  message: FINDING_MESSAGES[code](detail),
  detail,
});

export function createSetupFault(code: FindingCode, detail?: string): ErpFault {
  const finding = createFinding(code, detail);
  return new ErpFault('setup', finding.message, { finding });
}
