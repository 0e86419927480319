import type { RouteRequest } from '@dockbeam/core/api/routes';
import type { CompanySettings } from '@dockbeam/core/model/account';
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { Capture, ShortReason } from '@dockbeam/core/model/posting';
import { randomUUID } from 'node:crypto';
import { ApiClient } from '../../dev/backend/api-client';
import { buildPayload } from '../../dev/backend/payload';
import { SUPERVISOR } from '../../dev/sample/accounts';
import type { AppDriver } from './app-driver';
import { TODAY } from './warehouse';

/** As long as the ERP and the server allow. */
export const LONG_NAME = 'Maximiliana Wilhelmina van der Westhuizen-Featherstonehaugh '.repeat(2).slice(0, 100);

/** A settings row's accessible name is its title followed by its description. */
export const getRow = (app: AppDriver, title: string) => app.getButton(new RegExp(`^${title}`));

export const getField = (app: AppDriver, label: string) => app.page.getByRole('textbox', { name: label, exact: true });

export async function openSettingsScreen(app: AppDriver, title: string) {
  await app.openTab('Settings');
  await getRow(app, title).click();
}

export async function openSupervisorScreen(app: AppDriver, title: string) {
  await app.signIn(SUPERVISOR);
  await openSettingsScreen(app, title);
}

export async function pickChoice(app: AppDriver, rowTitle: string, choiceName: string) {
  await getRow(app, rowTitle).click();
  await app.sheet.getByRole('radio', { name: new RegExp(`^${choiceName}`) }).click();
}

export async function pressSheetButton(app: AppDriver, name: string) {
  await app.sheet.getByRole('button', { name, exact: true }).click();
}

export async function enterPin(app: AppDriver, pin: string) {
  for (const digit of pin) await pressSheetButton(app, digit);
}

/** Arranges server state through the API, as a supervisor on another handheld. */
export async function connectSupervisor(serverUrl: string) {
  const { email, password } = SUPERVISOR;
  const session = await new ApiClient(serverUrl).callRoute('login', { body: { email, password } });
  const api = new ApiClient(serverUrl, session.accessToken);
  const author = {
    connectionId: session.company.connection?.id ?? '',
    userId: session.user.id,
    deviceId: randomUUID(),
  };

  return {
    fetchCompany: async () => (await api.callRoute('account', {})).company,

    saveSettings: (change: Partial<CompanySettings>) =>
      api.callRoute('saveCompany', {
        body: { connection: session.company.connection!, settings: { ...session.company.settings, ...change } },
      }),

    async updateUser(userEmail: string, body: RouteRequest<'updateUser'>['body']) {
      const { users } = await api.callRoute('users', {});
      await api.callRoute('updateUser', { params: { id: users.find((user) => user.email === userEmail)!.id }, body });
    },

    addUser: (body: RouteRequest<'addUser'>['body']) => api.callRoute('addUser', { body }),

    /** Posts `entries` on the first line of the first document of `kind`. A shipment is approved as partial. */
    async postEntries(
      kind: DocumentKind,
      entries: Partial<Capture>[],
      { date = TODAY, shortReason }: { date?: string; shortReason?: ShortReason } = {},
    ) {
      const { documents } = await api.callRoute('documents', { query: { kind, fresh: 'true' } });
      const document = documents.find(({ value }) => value)!.value!;
      const payload = buildPayload(document, entries, author, new Date(`${date}T12:00`));
      if (shortReason) {
        const line = document.lines[0]!;
        payload.lines = [line];
        payload.shorts = [{ lineId: line.id, reason: shortReason, userId: author.userId }];
      }
      const postingId = randomUUID();
      const signed = kind === 'ship' ? await api.callRoute('approve', { body: { postingId, payload } }) : null;
      await api.callRoute('post', {
        headers: { 'idempotency-key': postingId },
        body: { payload, approval: signed?.approval },
      });
    },
  };
}
