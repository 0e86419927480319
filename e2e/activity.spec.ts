import { addDays } from '@dockbeam/core/dates';
import { SUPERVISOR } from '../dev/sample/accounts';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';
import { connectSupervisor, openSupervisorScreen } from './support/supervisor';
import { EXPIRY_DATE, getSscc, TODAY } from './support/warehouse';

test('a period is empty until something is reported, if only a shortage', async ({ app, stack }) => {
  await openSupervisorScreen(app, 'Activity');

  await expect(app.getHeading('No postings in this period')).toBeVisible();
  await auditScreen(app.page, 'activity-empty');

  await (await connectSupervisor(stack.url)).postEntries('prodPick', [], { shortReason: 'damaged' });
  await app.pressButton('Refresh');
  await expect(app.getByTestId('report-card')).toContainText('10 PCS short');
});

test.describe('with postings', () => {
  test.beforeEach(async ({ app, stack }) => {
    const { postEntries } = await connectSupervisor(stack.url);
    const receipt = { binCode: 'DOCK', lotNo: 'L1', expiryDate: EXPIRY_DATE };
    for (const daysAgo of [10, 2, 2]) await postEntries('receive', [receipt], { date: addDays(TODAY, -daysAgo) });
    await postEntries('receive', [{ ...receipt, lotNo: 'TYPED-1', typed: true }]);
    await postEntries('prodPick', [{ ...receipt, binCode: 'A-01', lotNo: 'B-LATE', qty: '7' }], {
      shortReason: 'damaged',
    });
    await postEntries('ship', [{ ...receipt, binCode: 'FG-01', lotNo: 'F-100', palletId: getSscc(1), qty: '6' }]);
    await openSupervisorScreen(app, 'Activity');
  });

  test('the chart counts postings per day and flow', async ({ app }) => {
    await expect(app.page.getByRole('img', { name: '28 Nov: 0, 29 Nov: 2, 30 Nov: 0, 1 Dec: 3' })).toBeVisible();
    await expect(app.page.getByRole('listitem')).toHaveText([
      'Receive3',
      'Production Pick1',
      'Consumption0',
      'Output0',
      'Ship1',
    ]);
    await auditScreen(app.page, 'activity');
  });

  test('a longer period includes older postings', async ({ app }) => {
    await expect(app.getHeading('5 postings')).toBeVisible();
    await app.page.getByRole('radio', { name: '30 days' }).click();

    await expect(app.getHeading('6 postings')).toBeVisible();
    await auditScreen(app.page, 'activity-month');
  });

  test('short picks, typed entries and approvals each have a list', async ({ app }) => {
    const card = app.getByTestId('report-card');
    await expect(card).toHaveText(/3 PCS short.*Almond flakes.*Damaged.*PICK-1/);

    await app.page.getByRole('radio', { name: 'Typed entries (1)' }).click();
    await expect(card).toContainText('Lot TYPED-1');

    await app.page.getByRole('radio', { name: 'Approvals (1)' }).click();
    await expect(card).toContainText(`Approved by ${SUPERVISOR.name}`);
  });
});
