import type { ConnectionFinding } from '@dockbeam/core/api/company';
import type { CompanySettings } from '@dockbeam/core/model/account';
import type { Location } from '@dockbeam/core/model/inventory';
import { ErpFault } from '../erp/erp-fault';
import { finding } from './findings';
import { readReply } from './replies';
import { CONTRACT_VERSION, setupRow } from './wire';

/** All that an extension of any age is sure to send. */
const versionRow = setupRow.pick({ contractVersion: true, extensionVersion: true });

interface Probes {
  readSetup(): Promise<unknown>;
  listLocations(): Promise<Location[]>;
}

function locationFindings(locations: Location[], code: string | null): ConnectionFinding[] {
  if (code === null) return [];
  const location = locations.find((candidate) => candidate.code === code);
  if (!location) return [finding('unknownLocation', code)];
  return location.unsupportedKinds.length > 0 ? [finding('unsupportedLocation', code)] : [];
}

/** Lists all that can be seen at once, so that an administrator needs one round of fixes. */
export async function diagnose(probes: Probes, settings: CompanySettings): Promise<ConnectionFinding[]> {
  const findings: ConnectionFinding[] = [];
  try {
    const reply = await probes.readSetup();
    const { contractVersion, extensionVersion } = readReply(versionRow, reply);
    if (contractVersion < CONTRACT_VERSION) return [finding('extensionTooOld', extensionVersion)];

    const setup = readReply(setupRow, reply);
    if (setup.missingPermissions) findings.push(finding('missingPermission', setup.missingPermissions));
    if (!setup.postingPolicyOk) findings.push(finding('postingPolicy'));
    if (settings.overReceiptPct > 0 && !setup.hasOverReceiptCode) {
      findings.push(finding('noOverReceiptCode', String(settings.overReceiptPct)));
    }
    findings.push(...locationFindings(await probes.listLocations(), settings.defaultLocation));
  } catch (error) {
    if (!(error instanceof ErpFault)) throw error;
    const found = error.advice.finding ?? finding('unreachable', error.message);
    if (!findings.some(({ code }) => code === found.code)) findings.push(found);
  }
  return findings;
}
