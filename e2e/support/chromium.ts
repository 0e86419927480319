import which from 'which';

export const VIEWPORTS = {
  handheld: { width: 320, height: 533 },
  phone: { width: 390, height: 844 },
  tablet: { width: 800, height: 1280 },
};

export const CONTEXT_OPTIONS = { viewport: VIEWPORTS.phone, locale: 'en-GB', timezoneId: 'UTC' };

const DISABLED_FEATURES = [
  // Preloading the address bar's pages costs a second of CPU for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This flag replaces Playwright's own list, so the entries that matter here are repeated.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function getLaunchOptions(extraArgs: string[] = []) {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(`Executable "${command}" not found. Install Chromium, or set CHROMIUM_PATH to its executable.`);
  }
  return { executablePath, args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`, ...extraArgs] };
}
