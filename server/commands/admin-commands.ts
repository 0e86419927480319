import { text as readText } from 'node:stream/consumers';
import { LIMITS } from '@dockbeam/core/limits';
import {
  companySettingsSchema,
  emailSchema,
  erpConnectionSchema,
  newPasswordSchema,
  personNameSchema,
} from '@dockbeam/core/model/account';
import { read as readFromTerminal } from 'read';
import { z } from 'zod';
import { hashPassword } from '../auth/passwords';
import { createCompany } from '../company/companies';
import type { Store } from '../store';
import { systemClock } from '../system-clock';
import { updateUser } from '../users/users';
import { finishRestore } from './finish-restore';
import { writeOffPostings } from './write-off-postings';

/** Resolves to the message to print. */
type AdminCommand = (store: Store, options: Record<string, string | undefined>) => Promise<string>;

/** Digits only, so that "10.000" is not read as 10. */
const countSchema = z
  .string()
  .regex(/^\d{1,12}$/)
  .transform(Number);

function parseValue<Value>(label: string, text: string | undefined, schema: z.ZodType<Value>, expected: string): Value {
  if (!text?.trim()) throw new Error(`${label} is required.`);
  const result = schema.safeParse(text);
  if (!result.success) throw new Error(`${label} must be ${expected}.`);
  return result.data;
}

const parseEmail = (text?: string) => parseValue('--email', text, emailSchema, 'an e-mail address');
const parseName = (label: string, text?: string) => parseValue(label, text, personNameSchema, 'at most 100 characters');

async function promptForPassword(): Promise<string> {
  const password = await readFromTerminal({ prompt: 'Password:', silent: true, replace: '*' });
  const repetition = await readFromTerminal({ prompt: 'Repeat the password:', silent: true, replace: '*' });
  if (password !== repetition) throw new Error('The passwords differ.');
  return password;
}

/** From the terminal or standard input, because an argument would be visible in the process list. */
async function readPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await promptForPassword()
    : (await readText(process.stdin)).replace(/\r?\n$/, '');
  const { min, max } = LIMITS.passwordLength;
  return parseValue('The password', password, newPasswordSchema, `${min} to ${max} characters long`);
}

const runCreateCompany: AdminCommand = async (store, options) => {
  const companyName = parseName('--company', options.company);
  const email = parseEmail(options.email);
  const name = parseName('--name', options.name);
  await createCompany(store, companyName, { email, name, password: await readPassword() });
  return `Created ${companyName}. Sign in to the app as ${email} to connect it to Business Central.`;
};

const runResetPassword: AdminCommand = async (store, options) => {
  const email = parseEmail(options.email);
  const user = await store.users.findByEmail(email);
  if (!user) throw new Error(`No user has the address ${email}.`);
  await updateUser(store, user.companyId, user.id, { passwordHash: await hashPassword(await readPassword()) });
  return `Changed the password of ${email} and ended their sessions.`;
};

const runFinishRestore: AdminCommand = async (store, options) => {
  const skippedSsccCount = parseValue(
    '--skip-ssccs',
    options['skip-ssccs'],
    countSchema,
    'a number without separators',
  );
  const prefixText = options['gs1-prefix'];
  const gs1Prefix =
    prefixText === undefined
      ? null
      : parseValue('--gs1-prefix', prefixText, companySettingsSchema.shape.gs1Prefix, '4 to 12 digits');
  await finishRestore(store, systemClock, skippedSsccCount, gs1Prefix);
  return `Ended all sessions and skipped ${skippedSsccCount} SSCCs per GS1 prefix. Handhelds will reload their documents.`;
};

const ENTRY_COLUMNS = [
  'postingId',
  'postingDate',
  'kind',
  'documentNumber',
  'itemNo',
  'variantCode',
  'binCode',
  'lotNo',
  'expiryDate',
  'palletId',
  'qty',
  'uom',
] as const;

const runWriteOffPostings: AdminCommand = async (store, options) => {
  const environment = parseValue(
    '--environment',
    options.environment,
    erpConnectionSchema.shape.environment,
    'the name of a Business Central environment',
  );
  const userName = parseName('--name', options.name);
  const entries = await writeOffPostings(store, systemClock, { environment, userName });
  if (entries.length === 0) return `No posting of a former connection to ${environment} has an unknown outcome.`;
  console.table(entries, ENTRY_COLUMNS);
  return 'Wrote off these entries. Business Central may have booked them: check before anyone scans the goods again.';
};

export const ADMIN_COMMANDS = new Map([
  ['create-company', runCreateCompany],
  ['reset-password', runResetPassword],
  ['finish-restore', runFinishRestore],
  ['write-off-postings', runWriteOffPostings],
]);
