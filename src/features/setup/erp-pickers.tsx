import type { ErpConnection } from '@dockbeam/core/model/account';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components/picker-sheet';
import { QueryPickerSheet } from '../../components/query-picker-sheet';
import type { Query } from '../../lib/use-query';
import { fetchErpChoices, toLocationChoice } from './erp-choices';

interface ErpPickerProps<Value> {
  /** As typed in the form, not as saved. */
  connection: ErpConnection;
  selected: Value;
  onPick: (value: Value, label: string) => void;
  onClose: () => void;
}

export function CompanyPicker({ connection: { tenantId, environment }, ...pickerProps }: ErpPickerProps<string>) {
  const { t } = useTranslation();
  const fetchChoices = useCallback<Query<Choice<string>[]>>(
    async (handheld) => {
      const { companies } = await fetchErpChoices(handheld, { tenantId, environment });
      return companies.map(({ id, name }) => ({ value: id, label: name, icon: 'domain' }));
    },
    [tenantId, environment],
  );
  return (
    <QueryPickerSheet
      title={t('setup.company.title')}
      emptyText={t('setup.company.empty')}
      fetchChoices={fetchChoices}
      {...pickerProps}
    />
  );
}

export function DefaultLocationPicker({ connection, ...pickerProps }: ErpPickerProps<string | null>) {
  const { t } = useTranslation();
  const { tenantId, environment, erpCompanyId } = connection;
  const fetchChoices = useCallback<Query<Choice<string | null>[]>>(
    async (handheld) => {
      const { locations } = await fetchErpChoices(handheld, { tenantId, environment, erpCompanyId });
      return [
        ...locations.map(toLocationChoice),
        {
          value: null,
          label: t('setup.location.none'),
          description: t('setup.location.noneDescription'),
          icon: 'account-question',
        },
      ];
    },
    [tenantId, environment, erpCompanyId, t],
  );
  return <QueryPickerSheet title={t('setup.location.title')} fetchChoices={fetchChoices} {...pickerProps} />;
}
