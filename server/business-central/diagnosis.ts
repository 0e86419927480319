import type { ConnectionFinding } from '@dockbeam/core/api/company';
import type { CompanySettings } from '@dockbeam/core/model/account';
import type { Location } from '@dockbeam/core/model/inventory';
import { ErpFault } from '../erp/erp-fault';
import { createFinding } from './findings';
import { parseReply } from './replies';
import { CONTRACT_VERSION, setupRow } from './wire';

/** The fields that every version of the extension sends. */
const versionRow = setupRow.pick({ contractVersion: true, extensionVersion: true });

interface Probes {
  readSetup(): Promise<unknown>;
  listLocations(): Promise<Location[]>;
}

function checkDefaultLocation(locations: Location[], code: string | null): ConnectionFinding[] {
  if (code === null) return [];
  const location = locations.find((candidate) => candidate.code === code);
  if (!location) return [createFinding('unknownLocation', code)];
  return location.unsupportedKinds.length > 0 ? [createFinding('unsupportedLocation', code)] : [];
}

/** Returns every finding that can be detected in one run, so that an administrator can fix them together. */
export async function diagnoseConnection(probes: Probes, settings: CompanySettings): Promise<ConnectionFinding[]> {
  const findings: ConnectionFinding[] = [];
  try {
    const reply = await probes.readSetup();
    const { contractVersion, extensionVersion } = parseReply(versionRow, reply);
    if (contractVersion < CONTRACT_VERSION) return [createFinding('extensionTooOld', extensionVersion)];

    const setup = parseReply(setupRow, reply);
    if (setup.missingPermissions) findings.push(createFinding('missingPermission', setup.missingPermissions));
    if (!setup.postingPolicyOk) findings.push(createFinding('postingPolicy'));
    if (settings.overReceiptPct > 0 && !setup.hasOverReceiptCode) {
      findings.push(createFinding('noOverReceiptCode', String(settings.overReceiptPct)));
    }
    findings.push(...checkDefaultLocation(await probes.listLocations(), settings.defaultLocation));
  } catch (error) {
    if (!(error instanceof ErpFault)) throw error;
    const finding = error.advice.finding ?? createFinding('unreachable', error.message);
    if (!findings.some(({ code }) => code === finding.code)) findings.push(finding);
  }
  return findings;
}
