import { screen } from '@testing-library/react-native/pure';
import { GTINS } from '../../e2e/support/warehouse';
import {
  findHeading,
  launchApp,
  openReceipt,
  pressAndroidBack,
  pressButton,
  scanBarcode,
  signIn,
} from './support/app-driver';

beforeEach(async () => {
  await launchApp();
  await signIn();
  await openReceipt();
});

test('back closes a sheet and stays on the screen', async () => {
  await pressButton('Problem?');
  const sheetHeading = await findHeading('Problem?');

  pressAndroidBack();

  expect(sheetHeading).not.toBeOnTheScreen();
  expect(screen.getByText('Scan item')).toBeVisible();
});

test('back leaves a partial entry only after confirmation', async () => {
  scanBarcode(GTINS.A);
  const instruction = await findHeading('Scan lot');

  pressAndroidBack();
  await findHeading('This entry is not finished');
  expect(instruction).toBeOnTheScreen();

  await pressButton('Clear it and go on');
  await findHeading('Receive');
  expect(instruction).not.toBeOnTheScreen();
});
