import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { formatMoment } from '../../lib/format';
import { useStatus } from '../../lib/status-slice';

/** Tells when the local copy of stock was last read from the ERP. */
export function DataAge() {
  const { t } = useTranslation();
  const dataAsOf = useStatus((status) => status.sync.dataAsOf);
  return (
    <Text variant="caption" tone="quiet" className="px-1">
      {dataAsOf ? t('lookup.dataAsOf', { moment: formatMoment(dataAsOf) }) : t('documents.notLoaded.title')}
    </Text>
  );
}
