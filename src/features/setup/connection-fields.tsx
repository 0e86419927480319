import type { ErpConnection } from '@dockbeam/core/model/account';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionGroup, OptionRow } from '../../components/option-row';
import { TextField } from '../../components/text-field';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useServerQuery } from '../../lib/use-server-query';
import type { ZodForm } from '../../lib/use-zod-form';
import { fetchErpChoices } from './erp-choices';
import { CompanyPicker, DefaultLocationPicker } from './erp-pickers';
import type { SetupValues } from './setup-form';

interface ConnectionFieldsProps {
  form: ZodForm<SetupValues>;
  savedConnection: ErpConnection | null;
}

export function ConnectionFields({ form, savedConnection }: ConnectionFieldsProps) {
  const { t } = useTranslation();
  const { values, setValue } = form;
  const [openPicker, setOpenPicker] = useState<'company' | 'location' | null>(null);
  const [pickedCompany, setPickedCompany] = useState<{ id: string; name: string }>();
  // The Company record stores only the ERP company's id, so its name comes from the ERP.
  const companiesQuery = useServerQuery(
    useCallback(
      async (handheld: Handheld) => {
        if (!savedConnection) return [];
        const { tenantId, environment } = savedConnection;
        return (await fetchErpChoices(handheld, { tenantId, environment })).companies;
      },
      [savedConnection],
    ),
  );
  const pickerProps = { connection: values, onClose: () => setOpenPicker(null) };

  function describeCompany() {
    if (!values.erpCompanyId) return t('setup.company.none');
    const company = [pickedCompany, ...(companiesQuery.data ?? [])].find((known) => known?.id === values.erpCompanyId);
    const isLoading = !companiesQuery.data && !companiesQuery.error;
    return company?.name ?? t(isLoading ? 'common.loading' : 'setup.company.nameUnavailable');
  }

  function openCompanyPicker() {
    if (form.validateFields(['tenantId', 'environment'])) setOpenPicker('company');
  }

  function openLocationPicker() {
    if (form.validateFields()) setOpenPicker('location');
  }

  function selectCompany(id: string, name: string) {
    setPickedCompany({ id, name });
    setValue('erpCompanyId', id);
  }

  return (
    <>
      <OptionGroup title={t('setup.groups.connection')}>
        <View className="gap-3 p-3">
          <TextField
            label={t('setup.tenant.label')}
            placeholder={t('setup.tenant.placeholder')}
            inputMode="url"
            {...form.getTextFieldProps('tenantId', 'environment')}
          />
          <TextField
            label={t('setup.environment.label')}
            placeholder={t('setup.environment.placeholder')}
            {...form.getTextFieldProps('environment')}
            onSubmitEditing={openCompanyPicker}
          />
        </View>
        <OptionRow
          icon="domain"
          title={t('setup.company.title')}
          description={describeCompany()}
          onPress={openCompanyPicker}
        />
        <OptionRow
          icon="warehouse"
          title={t('setup.location.title')}
          description={values.defaultLocation ?? t('setup.location.none')}
          onPress={openLocationPicker}
        />
      </OptionGroup>
      {openPicker === 'company' && (
        <CompanyPicker {...pickerProps} selected={values.erpCompanyId} onPick={selectCompany} />
      )}
      {openPicker === 'location' && (
        <DefaultLocationPicker
          {...pickerProps}
          selected={values.defaultLocation}
          onPick={(code) => setValue('defaultLocation', code)}
        />
      )}
    </>
  );
}
