import type { ConnectionFinding } from '@dockbeam/core/api/company';
import type { Company } from '@dockbeam/core/model/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormFooter } from '../../components/form-footer';
import { Notice } from '../../components/notice';
import { Page, PageBody, PageHeader } from '../../components/page';
import { useSnackbar } from '../../components/snackbar';
import { UnsavedChangesGuard } from '../../components/unsaved-changes-guard';
import { ApiError } from '../../lib/handheld/api/api-error';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { useZodForm } from '../../lib/use-zod-form';
import { ConfirmSaveSheet } from './confirm-save-sheet';
import { ConnectionFields } from './connection-fields';
import { ConnectionTest } from './connection-test';
import { SettingRows } from './setting-rows';
import { getConnectionKey, getTestKey, mergeEdits, setupFormSchema, toFormValues, type Setup } from './setup-form';

export function SetupScreen() {
  const company = useStatus((status) => status.account?.company);
  return company ? <SetupForm initialCompany={company} /> : null;
}

interface PendingSave {
  setup: Setup;
  findings: ConnectionFinding[];
  replacesConnection: boolean;
}

function SetupForm({ initialCompany }: { initialCompany: Company }) {
  const { t } = useTranslation();
  const { session, callApi } = useHandheld();
  const showSnackbar = useSnackbar();
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  // The revision that the form's values are based on. A background refresh must not advance it.
  const [company, setCompany] = useState(initialCompany);
  const [hasConflict, setHasConflict] = useState(false);
  const initialValues = toFormValues(company);
  const isFirstRun = company.connection === null;

  const form = useZodForm({
    schema: setupFormSchema,
    initialValues,
    errorMessages: {
      tenantId: t('setup.tenant.invalid'),
      environment: t('setup.environment.invalid'),
      erpCompanyId: t('setup.company.invalid'),
    },
    onSubmit: requestSave,
  });

  async function saveSetup(setup: Setup) {
    try {
      await session.saveCompany({ ...setup, revision: company.revision });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'companyChanged') return mergeLatestSetup(setup);
      throw error;
    }
    showSnackbar(t('setup.saved'));
    setIsSaved(true);
  }

  /** Loads what another supervisor saved into the form, under the edits in `setup`, for review before the next save. */
  async function mergeLatestSetup(setup: Setup): Promise<void> {
    const { company: latestCompany } = await callApi('account', {});
    form.setValues(mergeEdits(initialValues, toFormValues(setup), toFormValues(latestCompany)));
    setCompany(latestCompany);
    setHasConflict(true);
  }

  /** A save reaches every handheld, so it needs confirmation if it fails the test or replaces the connection. */
  async function requestSave(setup: Setup) {
    setHasConflict(false);
    const needsTest = getTestKey(toFormValues(setup)) !== getTestKey(initialValues);
    const findings = needsTest ? (await callApi('testConnection', { body: setup })).findings : [];
    const replacesConnection = !isFirstRun && getConnectionKey(setup.connection) !== getConnectionKey(initialValues);
    if (findings.length > 0 || replacesConnection) setPendingSave({ setup, findings, replacesConnection });
    else await saveSetup(setup);
  }

  // The company can be picked only once the tenant and the environment are valid.
  const hasTextError = form.getError('tenantId') ?? form.getError('environment');
  const companyError = hasTextError ? undefined : form.getError('erpCompanyId');

  return (
    <Page>
      <PageHeader title={t('setup.title')} />
      <PageBody>
        {isFirstRun && <Notice signal="info" text={t('setup.firstRun', { company: company.name })} />}
        <View className="gap-2">
          <ConnectionFields form={form} savedConnection={company.connection} />
          <ConnectionTest form={form} />
        </View>
        <SettingRows form={form} />
      </PageBody>
      <FormFooter
        form={form}
        label={t('common.save')}
        formError={hasConflict ? t('errors.companyChanged') : companyError}
      />
      <UnsavedChangesGuard isDirty={form.isDirty} isSaved={isSaved} />
      {pendingSave && (
        <ConfirmSaveSheet
          {...pendingSave}
          onConfirm={() => saveSetup(pendingSave.setup)}
          onClose={() => setPendingSave(null)}
        />
      )}
    </Page>
  );
}
