import type { RouteRequest } from '@dockbeam/core/api/routes';
import type { Location } from '@dockbeam/core/model/inventory';
import type { Choice } from '../../components/picker-sheet';
import { joinFacts } from '../../lib/format';
import { ApiError } from '../../lib/handheld/api/api-error';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { i18n } from '../../lib/i18n';
import { describeFinding } from './finding-list';

/** Rejects with the findings' text if the ERP could not be read, so that a picker shows it as its error state. */
export async function fetchErpChoices({ callApi }: Handheld, body: RouteRequest<'erpChoices'>['body']) {
  const { findings, ...choices } = await callApi('erpChoices', { body });
  if (findings.length === 0) return choices;
  const sentences = findings.map(describeFinding).flatMap(({ cause, resolution }) => [cause, resolution]);
  throw ApiError.refused('connectionFinding', sentences.join(' '));
}

export function toLocationChoice({ code, name, unsupportedKinds }: Location): Choice<string | null> {
  const flows = unsupportedKinds.map((kind) => i18n.t(`flows.${kind}`)).join(', ');
  return {
    value: code,
    label: code,
    description: joinFacts(name, flows && i18n.t('setup.location.unsupported', { flows })),
    icon: 'warehouse',
  };
}
