import { OPERATOR, SUPERVISOR } from '../dev/sample/accounts';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';
import {
  connectSupervisor,
  getField,
  getRow,
  LONG_NAME,
  openSupervisorScreen,
  pickChoice,
  pressSheetButton,
} from './support/supervisor';

const NEW_USER = { name: LONG_NAME, email: 'maximiliana.westhuizen@dockbeam.test', password: 'first day at work' };

async function fillNewUser(app: AppDriver, user: typeof NEW_USER) {
  await app.pressButton('Add person');
  await getField(app, 'Name').fill(user.name);
  await app.fillCredentials(user);
}

test.beforeEach(({ app }) => openSupervisorScreen(app, 'Staff'));

test('an added user signs in with their role and location', async ({ app, launchDevice }) => {
  await fillNewUser(app, NEW_USER);
  await pickChoice(app, 'Role', 'Supervisor');
  await pickChoice(app, 'Location', 'DEPOT');
  await auditScreen(app.page, 'staff-add');
  await app.pressButton('Save');
  await expect(getRow(app, 'Maximiliana')).toContainText('DEPOT');
  await auditScreen(app.page, 'staff');

  const otherDevice = await launchDevice();
  await otherDevice.signIn(NEW_USER);
  await expect(otherDevice.getText('Supervisor')).toBeVisible();
  await expect(otherDevice.getText(/DEPOT/)).toBeVisible();
});

test('an email address that is in use is rejected and the form is kept', async ({ app }) => {
  await fillNewUser(app, { ...NEW_USER, email: OPERATOR.email.toUpperCase() });
  await app.pressButton('Save');

  await expect(app.getText('That email address is already in use.')).toBeVisible();
  await expect(getField(app, 'Email')).toBeFocused();
  await expect(getField(app, 'Name')).toHaveValue(NEW_USER.name);
});

test('an edit saves the changed fields and no others', async ({ app, stack }) => {
  await getRow(app, OPERATOR.name).click();
  await getField(app, 'Name').fill('Omar Jansen');
  await pickChoice(app, 'Role', 'Supervisor');
  await auditScreen(app.page, 'staff-edit');
  await (await connectSupervisor(stack.url)).updateUser(OPERATOR.email, { locationCode: 'DEPOT' });
  await app.pressButton('Save');

  await expect(getRow(app, 'Omar Jansen')).toContainText(/Supervisor.*DEPOT/);
});

test('a user signs in with the password that a supervisor set', async ({ app, launchDevice }) => {
  await getRow(app, OPERATOR.name).click();
  await getRow(app, 'Set a new password').click();
  await getField(app, 'New password').fill(NEW_USER.password);
  await pressSheetButton(app, 'Set password');
  const messageBox = await app.getText('New password set').boundingBox();
  const saveButtonBox = await app.getButton('Save').boundingBox();
  expect(messageBox!.y + messageBox!.height, 'the snackbar clears the footer').toBeLessThan(saveButtonBox!.y);

  const otherDevice = await launchDevice();
  await otherDevice.signIn({ ...OPERATOR, password: NEW_USER.password });
});

test('deactivation ends the user’s access until they are reactivated', async ({ app, launchDevice }) => {
  const operatorDevice = await launchDevice();
  await operatorDevice.signIn();
  await getRow(app, OPERATOR.name).click();
  await getRow(app, 'Deactivate').click();
  await pressSheetButton(app, 'Deactivate');
  await expect(app.getText(`${OPERATOR.name} can no longer sign in`)).toBeVisible();

  await operatorDevice.page.reload();
  await operatorDevice.submitSignIn(OPERATOR);
  await expect(operatorDevice.getText('Email or password incorrect')).toBeVisible();

  await app.pressButton('Back');
  await app.page.getByRole('radio', { name: 'Deactivated' }).click();
  await getRow(app, OPERATOR.name).click();
  await getRow(app, 'Reactivate').click();
  await pressSheetButton(app, 'Reactivate');
  await expect(app.sheet).toBeHidden();
  await operatorDevice.signIn();
});

test('the last supervisor cannot be deactivated', async ({ app }) => {
  await getRow(app, SUPERVISOR.name).click();
  await getRow(app, 'Deactivate').click();
  await pressSheetButton(app, 'Deactivate');

  await expect(app.getText('The company needs at least one active supervisor.')).toBeVisible();
});

test('the last supervisor cannot become an operator', async ({ app }) => {
  await getRow(app, SUPERVISOR.name).click();
  await pickChoice(app, 'Role', 'Operator');
  await app.pressButton('Save');

  await expect(app.getText('The company needs at least one active supervisor.')).toBeVisible();
});

test('a supervisor who becomes an operator leaves the supervisor screens', async ({ app, stack }) => {
  const supervisor = await connectSupervisor(stack.url);
  await supervisor.addUser({ ...NEW_USER, role: 'supervisor', locationCode: null });
  await getRow(app, SUPERVISOR.name).click();
  await pickChoice(app, 'Role', 'Operator');
  await app.pressButton('Save');

  await app.openTab('Settings');
  await expect(getRow(app, 'Change password')).toBeVisible();
  await expect(getRow(app, 'Staff')).toBeHidden();
});

test('a search without matches offers the way back to the list', async ({ app }) => {
  await app.page.getByRole('searchbox').fill('nobody');
  await expect(app.getHeading('Nobody here')).toBeVisible();
  await auditScreen(app.page, 'staff-empty');
  await app.pressButton('Show active staff');

  await expect(getRow(app, OPERATOR.name)).toBeVisible();
});

test('a screen opened offline loads by itself on reconnecting', async ({ app }) => {
  await expect(getRow(app, OPERATOR.name)).toBeVisible();
  await app.setOffline(true);
  await getRow(app, OPERATOR.name).click();
  await expect(app.getText(/^Network error/)).toBeVisible();
  await auditScreen(app.page, 'staff-offline');
  await app.setOffline(false);

  await expect(getField(app, 'Name')).toHaveValue(OPERATOR.name);
});
