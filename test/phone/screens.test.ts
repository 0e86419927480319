import { screen, waitFor } from '@testing-library/react-native/pure';
import { SUPERVISOR } from '../../dev/sample/accounts';
import { findHeading, launchApp, openTab, pressButton, scanBarcode, signIn } from './support/app-driver';

const SCREEN_TITLES = [
  'Connection Setup',
  'Staff',
  'Recall trace',
  'Activity',
  'Scanner test',
  'Server',
  'Change password',
];

beforeEach(async () => {
  await launchApp();
  await signIn(SUPERVISOR);
  await openTab('Settings');
});

test('the screens under Settings render their title and the role with native components', async () => {
  for (const title of SCREEN_TITLES) {
    await pressButton(title);
    expect(await findHeading(title)).toBeVisible();
    expect(screen.getByRole('img', { name: 'Supervisor' })).toBeVisible();
    await pressButton('Back');
  }
});

test('the set-up code is drawn with react-native-svg', async () => {
  await pressButton('Add a handheld');

  const image = await screen.findByRole('img', { name: /^Set-up code/ });
  await waitFor(() => expect(image.findAllByType('RNSVGPath').length).toBeGreaterThan(0));
});

test('a sheet closes when a scan opens another screen', async () => {
  await pressButton('Language');
  await findHeading('Language');
  scanBarcode('PO-1');

  await screen.findByText('Scan bin', { includeHiddenElements: true });
  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Language' })).toBeNull());
});
