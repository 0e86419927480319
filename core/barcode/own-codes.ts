// Both codes are a word followed by hexadecimal digits. Letter case means nothing and there is no punctuation, so they
// survive Caps Lock and most keyboard layouts, and no GS1 rule matches text that begins with a letter.
const BADGE_PREFIX = 'DBBADGE';
const SETUP_PREFIX = 'DBSERVER';
const BADGE = new RegExp(`^${BADGE_PREFIX}[\\dA-F]{16,64}$`);
const SETUP = new RegExp(`^${SETUP_PREFIX}((?:[\\dA-F]{2})+)$`);

export const BADGE_SECRET_BYTES = 12;

const toHex = (bytes: Iterable<number>) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join('');

/** The text printed on a staff badge, from BADGE_SECRET_BYTES random bytes. It names nobody and holds no password. */
export const makeBadgeCode = (secret: Uint8Array) => BADGE_PREFIX + toHex(secret);

/** The badge code exactly as it was issued, or null if the text is no badge. */
export function readBadgeCode(text: string): string | null {
  const code = text.trim().toUpperCase();
  return BADGE.test(code) ? code : null;
}

/** The text of the barcode that gives a new handheld its server's address. */
export const makeSetupCode = (serverUrl: string) =>
  SETUP_PREFIX +
  encodeURIComponent(serverUrl).replace(
    /%(..)|./g,
    (character, hex?: string) => hex ?? toHex([character.charCodeAt(0)]),
  );

/** The http(s) address in a set-up code, or null. Anyone can print one, so ask the user before switching to it. */
export function readSetupCode(text: string): string | null {
  const hex = SETUP.exec(text.trim().toUpperCase())?.[1];
  if (!hex) return null;
  try {
    const address = decodeURIComponent(hex.replace(/../g, '%$&'));
    return /^https?:\/\/\S+$/i.test(address) ? address : null;
  } catch {
    return null;
  }
}
