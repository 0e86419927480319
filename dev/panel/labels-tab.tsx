import { localDate } from '@dockbeam/core/dates';
import { DOCUMENT_KINDS } from '@dockbeam/core/model/document';
import { usePathname } from 'expo-router';
import { useCallback } from 'react';
import { BlankSlate } from '../../src/components/blank-slate';
import { Section } from '../../src/components/section';
import { Text } from '../../src/components/text';
import { i18n } from '../../src/lib/i18n';
import { useHandheld, useServices, type Runtime } from '../../src/lib/runtime';
import { LabelGrid } from './label-grid';
import { listDocumentLabels } from './labels/document-labels';
import { listLookupLabels } from './labels/lookup-labels';
import { createPlainLabel, type LabelGroup } from './labels/sample-label';
import { SCANNER_TEST_LABELS } from './labels/scanner-test-labels';
import { useOpenDocumentId } from './use-open-document-id';
import { usePolledValue } from './use-polled-value';

/** The labels depend on the stock, the open documents and the date, which have no common change event. */
const POLL_INTERVAL_MS = 1_000;

async function loadLabelGroups(
  { handheld, services }: Runtime,
  pathname: string,
  documentId?: string,
): Promise<LabelGroup[]> {
  if (pathname === '/scanner-test') return [SCANNER_TEST_LABELS];
  const store = await handheld.getWorkStore();
  if (!store) return [];

  const today = localDate(services.clock.now());
  const work = documentId && (await store.readWork(documentId));
  if (work) return listDocumentLabels({ ...work, catalog: store.catalog, today });

  const listedKinds = DOCUMENT_KINDS.filter((kind) => pathname.endsWith(`/${kind}`));
  const documentGroups = await Promise.all(
    (listedKinds.length > 0 ? listedKinds : DOCUMENT_KINDS).map(async (kind) => ({
      title: i18n.t(`flows.${kind}`),
      labels: (await handheld.documents.listByKind(kind)).map(({ number, partnerName }) =>
        createPlainLabel(number, partnerName, number),
      ),
    })),
  );
  return [...documentGroups, listLookupLabels(today)].filter(({ labels }) => labels.length > 0);
}

export function LabelsTab() {
  const handheld = useHandheld();
  const services = useServices();
  const pathname = usePathname();
  const documentId = useOpenDocumentId();
  const loadGroups = useCallback(
    () => loadLabelGroups({ handheld, services }, pathname, documentId),
    [handheld, services, pathname, documentId],
  );
  const { value: groups } = usePolledValue(loadGroups, POLL_INTERVAL_MS);

  if (groups?.length === 0) {
    return (
      <BlankSlate icon="barcode" title="No labels yet" sentence="Sign in to a connected company to see its labels." />
    );
  }
  return (
    <>
      <Text variant="bodySmall" tone="quiet" className="px-1">
        Click a label to scan it. The click types into the same input as a hardware scanner.
      </Text>
      {groups?.map(({ title, labels }) => (
        <Section key={title} title={title}>
          <LabelGrid labels={labels} />
        </Section>
      ))}
    </>
  );
}
