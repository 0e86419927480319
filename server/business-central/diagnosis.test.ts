import { DEFAULT_SETTINGS } from '@dockbeam/core/model/account';
import { expect, test } from 'vitest';
import { STAND_IN_CONNECTION, STAND_IN_CREDENTIALS } from '../../dev/business-central/tenant';
import { startFixture } from '../../dev/business-central/test/fixture';
import { TEST_COMPANY } from '../../dev/business-central/test/test-company';

async function runDiagnosis({ setupFault = null, connection = {}, settings = {}, data = {}, credentials = {} }) {
  const { createGateway } = await startFixture({ ...TEST_COMPANY, ...data }, { settings: { setupFault } });
  const gateway = createGateway({ credentials: { ...STAND_IN_CREDENTIALS, ...credentials } });
  const erp = gateway.connect({ ...STAND_IN_CONNECTION, ...connection });
  return erp.testConnection({ ...DEFAULT_SETTINGS, defaultLocation: 'MAIN', ...settings });
}

test.each([
  ['a correct set-up', {}],
  ['no default location', { settings: { defaultLocation: null } }],
  ['a tolerance and an over-receipt code', { settings: { overReceiptPct: 10 }, data: { overReceiptPct: 20 } }],
  [
    'a tenant and an environment in another case',
    { connection: { tenantId: ' LARKFIELD.example', environment: 'sandbox' } },
  ],
])('there is no finding with %s', async (_, scenario) => {
  expect(await runDiagnosis(scenario)).toEqual([]);
});

test.each([
  ['unreachable', { setupFault: 'unreachable' }, /temporarily unavailable.*internet access/],
  ['unknownTenant', { connection: { tenantId: 'other.example' } }, /no tenant "other.example".*Copy the tenant ID/],
  ['wrongSecret', { setupFault: 'wrongSecret' }, /refused the server's client secret.*value, not its ID/],
  ['expiredSecret', { setupFault: 'expiredSecret' }, /has expired.*Create a new one/],
  ['noConsent', { setupFault: 'noConsent' }, /Grant admin consent/],
  ['noConsent', { setupFault: 'applicationDisabled' }, /enable the client ID/],
  ['unknownEnvironment', { connection: { environment: 'Other' } }, /no environment "Other".*admin center/],
  ['unknownCompany', { connection: { erpCompanyId: STAND_IN_CREDENTIALS.clientId } }, /no such company.*Pick/],
  ['extensionMissing', { setupFault: 'extensionMissing' }, /not installed.*Upload/],
  ['extensionTooOld', { setupFault: 'extensionTooOld' }, /\(0\.9\.0\.0\) is too old.*Upload/],
  ['missingPermission', { setupFault: 'missingPermission' }, /\(Purchase Line\).*Assign its permission sets/],
  ['unknownLocation', { settings: { defaultLocation: 'EAST' } }, /no location "EAST".*Pick/],
  ['unsupportedLocation', { settings: { defaultLocation: 'SHOP' } }, /SHOP uses inventory put-aways.*location card/],
  ['postingPolicy', { setupFault: 'postingPolicy' }, /hide warehouse posting errors.*Stop and show the first/],
  ['noOverReceiptCode', { settings: { overReceiptPct: 10 } }, /tolerance is 10%.*Add one/],
])('%s is reported with its cause and its fix for %j', async (code, scenario, expectedMessage) => {
  expect(await runDiagnosis(scenario)).toMatchObject([{ code, message: expect.stringMatching(expectedMessage) }]);
});

test('independent faults are reported together', async () => {
  const settings = { defaultLocation: 'SHOP', overReceiptPct: 5 };
  const findings = await runDiagnosis({ setupFault: 'postingPolicy', settings });
  expect(findings.map(({ code }) => code)).toEqual(['postingPolicy', 'noOverReceiptCode', 'unsupportedLocation']);
});

test('the finding for a wrong secret does not contain the secret', async () => {
  const findings = await runDiagnosis({ credentials: { clientSecret: 'mistyped-value' } });
  expect(findings).toMatchObject([{ code: 'wrongSecret' }]);
  expect(JSON.stringify(findings)).not.toContain('mistyped-value');
});
