import { expect, test } from './support/fixtures';
import { GTINS } from './support/warehouse';

/** From Sign-in to Settings. */
async function signInAndSelectLanguage(app, languageName: string) {
  await app.signIn();
  await app.openTab('Settings');
  await app.pressButton(/^Language/);
  await app.sheet.getByText(languageName).click();
}

test('the language selected in Settings changes the screens and survives a reload', async ({ app, page }) => {
  await signInAndSelectLanguage(app, 'Español');
  await expect(app.getHeading('Ajustes')).toBeVisible();
  await page.getByRole('tab', { name: 'Tareas' }).click();
  await expect(app.getText('Recepción')).toBeVisible();
  await expect(app.getText('Hoy · 1 dic 2026')).toBeVisible();

  await page.reload();

  await expect(app.getText('Recepción')).toBeVisible();
});

test('in German, a quantity of 1,5 is shown with a local date and posted as 1.5', async ({ app, page, stack }) => {
  await signInAndSelectLanguage(app, 'Deutsch');
  await page.getByRole('tab', { name: 'Aufgaben' }).click();
  await app.openDocument('Eingang', 'PO-1');
  await app.scanBarcodes('DOCK', GTINS.A, 'L1');
  await app.enterOnKeypad('271231');
  await expect(app.getHeading('Menge eingeben')).toBeVisible();
  await app.enterOnKeypad('1,5');
  await expect(app.lineCard).toContainText('1,5/10');

  await app.pressButton('Fertig');
  await expect(app.getByTestId('review-entry')).toContainText('1,5 PCS');
  await expect(app.getByTestId('review-entry')).toContainText('31. Dez. 2027');
  await app.pressButton('Buchen');

  await expect
    .poll(() => stack.erp.company.getLedger())
    .toMatchObject([{ itemNo: 'A', lotNo: 'L1', expiryDate: '2027-12-31', qty: 1.5 }]);
});

test.describe('on a device set to Belgian Dutch', () => {
  test.use({ locale: 'nl-BE' });

  test('the app starts in Dutch', async ({ app }) => {
    await expect(app.getButton('Aanmelden')).toBeVisible();
  });
});

test.describe('on a device set to an unsupported language', () => {
  test.use({ locale: 'fr-FR' });

  test('the app starts in English', async ({ app }) => {
    await expect(app.getButton('Sign in')).toBeVisible();
  });
});
