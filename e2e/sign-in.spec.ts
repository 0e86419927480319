import { OPERATOR } from '../dev/sample/accounts';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { captureReceipt } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { getField, openSettingsScreen, pressSheetButton } from './support/supervisor';

const NEW_PASSWORD = 'a longer pass phrase';

async function submitPasswordChange(app: AppDriver, currentPassword: string, repeatedPassword = NEW_PASSWORD) {
  await getField(app, 'Current password').fill(currentPassword);
  await getField(app, 'New password').fill(NEW_PASSWORD);
  await getField(app, 'Repeat new password').fill(repeatedPassword);
  await app.pressButton('Change password');
}

test('an empty form shows an error at each field and focuses the first', async ({ app }) => {
  await expect(getField(app, 'Email')).toBeEmpty();
  await auditScreen(app.page, 'sign-in');
  await app.pressButton('Sign in');

  await expect(app.getText(/^Enter an email address/)).toBeVisible();
  await expect(app.getText('Enter the password.')).toBeVisible();
  await expect(getField(app, 'Email')).toBeFocused();
});

test('a wrong password is rejected and the email is kept', async ({ app }) => {
  await app.submitSignIn({ ...OPERATOR, password: 'incorrect' });

  await expect(app.getText('Email or password incorrect')).toBeVisible();
  await expect(getField(app, 'Email')).toHaveValue(OPERATOR.email);
  await auditScreen(app.page, 'sign-in-error');
});

test('the keyboard alone signs in, ignoring the case and padding of the email', async ({ app }) => {
  await getField(app, 'Email').fill(` ${OPERATOR.email.toUpperCase()} `);
  await app.page.keyboard.press('Enter');
  await expect(getField(app, 'Password')).toBeFocused();
  await app.page.keyboard.type(`${OPERATOR.password}\n`);

  await expect(app.getButton(/^Receive, /)).toBeVisible();
});

test('signing out offline warns that signing in will fail until the server is reachable', async ({ app }) => {
  await app.signIn();
  await app.setOffline(true);
  await openSettingsScreen(app, 'Sign out');
  await expect(app.sheet).toContainText('Nobody can sign in on this handheld until it can.');
  await pressSheetButton(app, 'Sign out');
  await app.submitSignIn(OPERATOR);

  await expect(app.getText(/^Network error: the server cannot be reached/)).toBeVisible();
  await expect(app.getButton('Sign in')).toBeEnabled();
});

test('a reply slower than 10 s shows the network error', async ({ app, stack }) => {
  stack.controls.failNextCall({ type: 'delay', route: 'login', delayMs: 11_000 });
  await app.submitSignIn(OPERATOR);

  await expect(app.getText(/^Network error: the server took too long/)).toBeVisible();
});

test('an expired session opens Sign-in and keeps the queue', async ({ app, stack }) => {
  await app.signIn();
  await app.setOffline(true);
  await captureReceipt(app);
  await app.postDocument();
  await stack.controls.expireTokens('session');
  await app.setOffline(false);

  await expect(app.getText(/^Your session has ended/)).toBeVisible();
  expect(stack.erp.company.getLedger()).toEqual([]);
  await auditScreen(app.page, 'sign-in-expired');

  await app.signIn();
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ itemNo: 'A', qty: 10 }]);
});

test('a changed password replaces the old one', async ({ app }) => {
  await app.signIn();
  await openSettingsScreen(app, 'Change password');
  await submitPasswordChange(app, OPERATOR.password);
  await expect(app.getText('Password changed')).toBeVisible();
  await app.signOut();

  await app.submitSignIn(OPERATOR);
  await expect(app.getText('Email or password incorrect')).toBeVisible();
  await app.signIn({ ...OPERATOR, password: NEW_PASSWORD });
});

test('a password change needs the current password and a matching repetition', async ({ app }) => {
  await app.signIn();
  await openSettingsScreen(app, 'Change password');

  await submitPasswordChange(app, OPERATOR.password, 'a different phrase');
  await expect(app.getText('The two new passwords differ.')).toBeVisible();

  await submitPasswordChange(app, 'incorrect');
  await expect(app.getText('The current password is incorrect.')).toBeVisible();
  await expect(getField(app, 'Current password')).toBeFocused();
  await auditScreen(app.page, 'password');
});

test('a session that expires on a dirty form still opens Sign-in', async ({ app, stack }) => {
  await app.signIn();
  await openSettingsScreen(app, 'Change password');
  await getField(app, 'Current password').fill(OPERATOR.password);
  await app.setOffline(true);
  await expect(app.getText('Offline – saving needs the server.')).toBeVisible();
  await stack.controls.expireTokens('session');
  await app.setOffline(false);

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(app.sheet).toBeHidden();
});
