import { expect, test } from 'vitest';
import { SECOND_COMPANY_CONNECTION, STAND_IN_CONNECTION } from '../../dev/business-central/tenant';
import { expectError, startTestServer } from '../test/fixture';

test('a company without a connection has no documents', async () => {
  const { operator } = await startTestServer({ connected: false });
  await expectError(operator.listDocuments(), 'noConnection');
});

test('an unsaved connection can be tested', async () => {
  const { supervisor } = await startTestServer({ connected: false });
  const result = await supervisor.callRoute('testConnection', { body: { connection: STAND_IN_CONNECTION } });
  expect(result).toEqual({ connected: true, message: 'Connected', findings: [] });
});

test("a failed test returns the finding's text", async () => {
  const { supervisor, erp } = await startTestServer();
  erp.configure({ setupFault: 'extensionMissing' });
  const { connected, message, findings } = await supervisor.callRoute('testConnection', { body: {} });
  expect(connected).toBe(false);
  expect(findings).toMatchObject([{ code: 'extensionMissing', message }]);
});

test("the choices list the environment's companies and the chosen one's locations", async () => {
  const { supervisor } = await startTestServer({ connected: false });
  const { companies, locations } = await supervisor.callRoute('erpChoices', { body: STAND_IN_CONNECTION });
  expect(companies.map(({ id }) => id)).toContain(SECOND_COMPANY_CONNECTION.erpCompanyId);
  expect(locations.map(({ code }) => code).sort()).toEqual(['DEPOT', 'MAIN']);
});

test('the choices of an unknown environment are a finding', async () => {
  const { supervisor } = await startTestServer();
  const { findings } = await supervisor.callRoute('erpChoices', {
    body: { ...STAND_IN_CONNECTION, environment: 'Other' },
  });
  expect(findings).toMatchObject([{ code: 'unknownEnvironment' }]);
});

test("saved settings arrive with another device's next refresh", async () => {
  const server = await startTestServer();
  await server.saveSetup({ settings: { perUnitScan: true } });
  const { company } = (await server.operator.listDocuments()).account;
  expect(company.settings.perUnitScan).toBe(true);
  expect(company.revision).toBe(server.operator.session.company.revision + 1);
});

test('of two concurrent saves from one revision, one is stored and the other refused', async () => {
  const { saveSetup, supervisor } = await startTestServer();
  const { revision } = supervisor.session.company;
  const saves = [{ requireLot: true }, { perUnitScan: true }].map((settings) => saveSetup({ settings, revision }));
  await expectError(Promise.all(saves), 'companyChanged');
  expect((await supervisor.callRoute('account')).company).toEqual(await Promise.any(saves));
});

test('a repeated save from one revision returns the first result', async () => {
  const { saveSetup, supervisor } = await startTestServer();
  const setup = { settings: { requireLot: true }, revision: supervisor.session.company.revision };
  const firstResult = await saveSetup(setup);
  expect(await saveSetup(setup)).toEqual(firstResult);
});

test('a connection gets its former id back', async () => {
  const server = await startTestServer();
  const formerId = server.operator.session.company.connection.id;
  expect((await server.saveSetup({ connection: SECOND_COMPANY_CONNECTION })).connection.id).not.toBe(formerId);
  const connection = { ...STAND_IN_CONNECTION, environment: 'SANDBOX' };
  expect((await server.saveSetup({ connection })).connection.id).toBe(formerId);
});
