import { useCallback } from 'react';
import { CardList } from '../../components/card-list';
import { Loaded } from '../../components/loaded';
import { Sheet } from '../../components/sheet';
import { useQuery } from '../../lib/use-query';
import { useToday } from '../../lib/use-today';
import { DocumentCard } from '../documents/document-card';

/** The overdue documents and those due today, across all flows. */
export function DueDocumentsSheet({ title, onClose }: { title: string; onClose: () => void }) {
  const today = useToday();
  const dueQuery = useQuery(
    useCallback((handheld) => handheld.documents.listDue(today), [today]),
    'documents',
  );
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <Loaded query={dueQuery}>
        {(documents) => (
          <CardList
            data={documents}
            keyExtractor={(document) => document.id}
            renderItem={(document) => <DocumentCard showKind document={document} />}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
