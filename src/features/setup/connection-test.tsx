import type { ConnectionFinding } from '@dockbeam/core/api/company';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useHandheld } from '../../lib/runtime';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useAction } from '../../lib/use-action';
import type { ZodForm } from '../../lib/use-zod-form';
import { FindingList } from './finding-list';
import { getTestKey, setupFormSchema, type SetupValues } from './setup-form';

/** Tests the unsaved values. A result is hidden as soon as one of its inputs changes. */
export function ConnectionTest({ form }: { form: ZodForm<SetupValues> }) {
  const { t } = useTranslation();
  const { callApi } = useHandheld();
  const { forceFocus } = useScanner();
  const [result, setResult] = useState<{ testKey: string; findings: ConnectionFinding[] } | null>(null);
  const testKey = getTestKey(form.values);
  const findings = result?.testKey === testKey ? result.findings : null;

  const test = useAction(async () => {
    if (!form.validateFields()) return;
    forceFocus();
    setResult(null);
    const response = await callApi('testConnection', { body: setupFormSchema.parse(form.values) });
    setResult({ testKey, findings: response.findings });
  });

  // The result takes the button's position, which is known to be in view.
  return (
    <>
      {test.error && <Notice signal="bad" text={test.error} />}
      {findings?.length === 0 && <Notice signal="good" text={t('setup.test.connected')} />}
      {findings && <FindingList findings={findings} />}
      <Button look="tinted" icon="connection" label={t('setup.test.action')} busy={test.busy} onPress={test.run} />
    </>
  );
}
