import { useState } from 'react';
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

/** The Company record stores only the ERP company's id. */
async function fetchSavedCompanyName(handheld: Handheld) {
  const connection = handheld.getStatus().account?.company.connection;
  if (!connection) return null;
  const { tenantId, environment, erpCompanyId } = connection;
  const { companies } = await fetchErpChoices(handheld, { tenantId, environment });
  return companies.find(({ id }) => id === erpCompanyId)?.name ?? null;
}

export function ConnectionFields({ form }: { form: ZodForm<SetupValues> }) {
  const { t } = useTranslation();
  const { values, setValue } = form;
  const [openPicker, setOpenPicker] = useState<'company' | 'location' | null>(null);
  const [pickedCompanyName, setPickedCompanyName] = useState<string>();
  const savedCompanyName = useServerQuery(fetchSavedCompanyName).data;
  const companyName = pickedCompanyName ?? savedCompanyName ?? values.erpCompanyId;
  const pickerProps = { connection: values, onClose: () => setOpenPicker(null) };

  function openCompanyPicker() {
    if (form.validateFields(['tenantId', 'environment'])) setOpenPicker('company');
  }

  function openLocationPicker() {
    if (form.validateFields()) setOpenPicker('location');
  }

  function selectCompany(id: string, name: string) {
    setPickedCompanyName(name);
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
          description={companyName || t('setup.company.none')}
          onPress={openCompanyPicker}
        />
        <OptionRow
          icon="map-marker"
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
