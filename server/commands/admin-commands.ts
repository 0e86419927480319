import { text as readText } from 'node:stream/consumers';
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

function parseOption<Value>(name: string, schema: z.ZodType<Value>, text: string | undefined): Value {
  if (!text?.trim()) throw new Error(`${name} is required.`);
  const result = schema.safeParse(text);
  if (!result.success) throw new Error(`${name}: ${result.error.issues[0]?.message}`);
  return result.data;
}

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
  return parseOption('Password', newPasswordSchema, password);
}

const runCreateCompany: AdminCommand = async (store, options) => {
  const companyName = parseOption('--company', personNameSchema, options.company);
  const email = parseOption('--email', emailSchema, options.email);
  const name = parseOption('--name', personNameSchema, options.name);
  await createCompany(store, companyName, { email, name, password: await readPassword() });
  return `Created ${companyName}. Sign in to the app as ${email} to connect it to Business Central.`;
};

const runResetPassword: AdminCommand = async (store, options) => {
  const email = parseOption('--email', emailSchema, options.email);
  const user = await store.users.findByEmail(email);
  if (!user) throw new Error(`No user has the address ${email}.`);
  await updateUser(store, user.companyId, user.id, { passwordHash: await hashPassword(await readPassword()) });
  return `Changed the password of ${email} and ended their sessions.`;
};

const runFinishRestore: AdminCommand = async (store, options) => {
  const skippedSsccCount = parseOption(
    '--skip-ssccs',
    z.coerce.number('must be a number without separators').int().min(0),
    options['skip-ssccs'],
  );
  const prefixText = options['gs1-prefix'];
  const gs1Prefix =
    prefixText === undefined ? null : parseOption('--gs1-prefix', companySettingsSchema.shape.gs1Prefix, prefixText);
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
  const environment = parseOption('--environment', erpConnectionSchema.shape.environment, options.environment);
  const userName = parseOption('--name', personNameSchema, options.name);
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
