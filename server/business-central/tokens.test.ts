import { expect, test } from 'vitest';
import { STAND_IN_CONNECTION } from '../../dev/business-central/tenant';
import { createDeferred, startFixture } from '../../dev/business-central/test/fixture';
import { TEST_COMPANY } from '../../dev/business-central/test/test-company';

test('one token serves every request and connection of a tenant', async () => {
  const { standIn, gateway, erp, createReceipt } = await startFixture();
  await erp.listLocations();
  await erp.postDocument(createReceipt());
  await gateway.connect(STAND_IN_CONNECTION).readLocation('MAIN');
  expect(standIn.getRequestCounts().token).toBe(1);
});

test('a cached token is not used for another tenant', async () => {
  const { standIn, gateway, erp } = await startFixture();
  await erp.listLocations();
  const otherErp = gateway.connect({ ...STAND_IN_CONNECTION, tenantId: 'other.example' });
  await expect(otherErp.listLocations()).rejects.toMatchObject({ kind: 'setup' });
  expect(standIn.getRequestCounts()).toMatchObject({ token: 2, locations: 1 });
});

test('a token that is about to expire is replaced before it is used', async () => {
  const { standIn, erp } = await startFixture(TEST_COMPANY, { settings: { tokenLifetimeSeconds: 60 } });
  await erp.listLocations();
  await erp.listLocations();
  expect(standIn.getRequestCounts()).toMatchObject({ token: 2, locations: 2 });
});

test('a posting that meets a 401 is sent again with a new token', async () => {
  const { standIn, company, erp, createReceipt } = await startFixture();
  await erp.listLocations();
  standIn.expireTokens();
  await erp.postDocument(createReceipt());
  expect(standIn.getRequestCounts()).toMatchObject({ token: 2, postings: 2 });
  expect(company.getLedger()).toHaveLength(1);
});

test('the renewed token replaces the refused one in the cache', async () => {
  const { standIn, erp } = await startFixture();
  await erp.listLocations();
  standIn.expireTokens();
  await erp.listLocations();
  await erp.findItems('PLAIN');
  expect(standIn.getRequestCounts()).toMatchObject({ token: 2, items: 1 });
});

test.each(['applicationDisabled', 'missingPermission'])('%s is a setup fault after one renewal', async (setupFault) => {
  const { standIn, erp } = await startFixture(TEST_COMPANY, { settings: { setupFault } });
  await expect(erp.findItems('PLAIN')).rejects.toMatchObject({ kind: 'setup' });
  expect(standIn.getRequestCounts()).toMatchObject({ token: 2, items: 2 });
});

test('a failed sign-in is not cached', async () => {
  const { standIn, erp } = await startFixture(TEST_COMPANY, { settings: { setupFault: 'noConsent' } });
  await expect(erp.listLocations()).rejects.toMatchObject({ kind: 'setup' });
  standIn.configure({ setupFault: null });
  expect(await erp.listLocations()).toHaveLength(3);
});

test('a network error at the token endpoint is not a setup fault', async () => {
  const { createGateway } = await startFixture();
  const networkClient = { sendPostRequestAsync: () => Promise.reject(new TypeError('fetch failed')) };
  await expect(createGateway({ networkClient }).listCompanies(STAND_IN_CONNECTION)).rejects.toMatchObject({
    kind: 'unavailable',
    message: "Microsoft's sign-in service did not answer.",
  });
});

test('the timeout covers a token request that never completes', async () => {
  const { createGateway, advanceTime } = await startFixture();
  const networkClient = { sendPostRequestAsync: () => createDeferred().promise };
  const request = createGateway({ networkClient }).listCompanies(STAND_IN_CONNECTION);
  advanceTime(30_000);
  await expect(request).rejects.toThrow('Business Central did not answer in time.');
});
