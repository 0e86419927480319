import { companySettingsSchema, type CompanySettings } from '@dockbeam/core/model/account';
import { toQuantity } from '@dockbeam/core/quantity';
import { useTranslation } from 'react-i18next';
import { FieldSheet } from '../../components/field-sheet';
import type { IconName } from '../../components/icon';
import { OptionGroup, OptionRow } from '../../components/option-row';
import { PickerSheet } from '../../components/picker-sheet';
import { SheetRow } from '../../components/sheet-row';
import { formatQuantity } from '../../lib/format';
import type { ZodForm } from '../../lib/use-zod-form';
import type { Hue } from '../../theme/tokens';
import { gs1PrefixTextSchema, percentTextSchema, type SetupValues } from './setup-form';

type SettingOfType<Type> = {
  [Name in keyof CompanySettings]: CompanySettings[Name] extends Type ? Name : never;
}[keyof CompanySettings];

interface RowProps {
  form: ZodForm<SetupValues>;
  icon: IconName;
  hue: Hue;
}

export function SettingRows({ form }: Pick<RowProps, 'form'>) {
  const { t } = useTranslation();
  return (
    <>
      <OptionGroup title={t('setup.groups.steps')}>
        <BooleanRow form={form} hue="violet" icon="view-grid" name="requireBin" />
        <BooleanRow form={form} hue="violet" icon="tag" name="requireLot" />
        <BooleanRow form={form} hue="violet" icon="calendar-clock" name="requireExpiry" />
        <BooleanRow form={form} hue="violet" icon="barcode" name="perUnitScan" />
        <BooleanRow form={form} hue="violet" icon="shuffle-variant" name="anyLineOrder" />
      </OptionGroup>
      <OptionGroup title={t('setup.groups.tolerances')}>
        <ToleranceRow form={form} hue="amber" icon="tray-plus" name="overReceiptPct" />
        <ToleranceRow form={form} hue="amber" icon="scale-balance" name="productionTolerancePct" />
      </OptionGroup>
      <OptionGroup title={t('setup.groups.outbound')}>
        <ExpiryOrderRow form={form} hue="brick" icon="sort-calendar-ascending" />
        <BooleanRow form={form} hue="brick" icon="swap-horizontal" name="allowOtherBin" />
        <BooleanRow form={form} hue="brick" icon="debug-step-over" name="binScanAcceptsQty" />
      </OptionGroup>
      <OptionGroup title={t('setup.groups.pallets')}>
        <BooleanRow form={form} hue="teal" icon="package-variant" name="palletOptional" />
        <Gs1PrefixRow form={form} hue="teal" icon="shipping-pallet" />
      </OptionGroup>
    </>
  );
}

function BooleanRow({ form, name, ...iconProps }: RowProps & { name: SettingOfType<boolean> }) {
  const { t } = useTranslation();
  return (
    <OptionRow
      {...iconProps}
      title={t(`setup.switches.${name}.title`)}
      description={t(`setup.switches.${name}.description`)}
      on={form.values[name]}
      onToggle={(isOn) => form.setValue(name, isOn)}
    />
  );
}

function ToleranceRow({ form, name, ...iconProps }: RowProps & { name: SettingOfType<number> }) {
  const { t } = useTranslation();
  const schema = companySettingsSchema.shape[name];
  const percent = formatQuantity(toQuantity(form.values[name]));
  return (
    <SheetRow
      {...iconProps}
      title={t(`setup.tolerance.${name}.title`)}
      description={t('setup.tolerance.value', { value: percent })}
      renderSheet={(sheetProps) => (
        <FieldSheet
          {...sheetProps}
          message={t(`setup.tolerance.${name}.message`)}
          field={{ label: t('setup.tolerance.label'), inputMode: 'decimal' }}
          initialText={percent}
          schema={percentTextSchema.pipe(schema)}
          errorMessage={t('setup.tolerance.invalid', { min: schema.minValue, max: schema.maxValue })}
          submitLabel={t('common.done')}
          onSubmit={(value) => form.setValue(name, value)}
        />
      )}
    />
  );
}

function ExpiryOrderRow({ form, ...iconProps }: RowProps) {
  const { t } = useTranslation();
  const selectedMode = form.values.earliestExpiryFirst;
  const choices = companySettingsSchema.shape.earliestExpiryFirst.options.map((mode) => ({
    value: mode,
    label: t(`setup.earliestExpiryFirst.${mode}.label`),
    description: t(`setup.earliestExpiryFirst.${mode}.description`),
  }));
  return (
    <SheetRow
      {...iconProps}
      title={t('setup.earliestExpiryFirst.title')}
      description={t(`setup.earliestExpiryFirst.${selectedMode}.label`)}
      renderSheet={(sheetProps) => (
        <PickerSheet
          {...sheetProps}
          choices={choices}
          selected={selectedMode}
          onPick={(mode) => form.setValue('earliestExpiryFirst', mode)}
        />
      )}
    />
  );
}

function Gs1PrefixRow({ form, ...iconProps }: RowProps) {
  const { t } = useTranslation();
  const { gs1Prefix } = form.values;
  return (
    <SheetRow
      {...iconProps}
      title={t('setup.gs1Prefix.title')}
      description={gs1Prefix ?? t('setup.gs1Prefix.none')}
      renderSheet={(sheetProps) => (
        <FieldSheet
          {...sheetProps}
          message={t('setup.gs1Prefix.message')}
          field={{ label: t('setup.gs1Prefix.label'), inputMode: 'numeric' }}
          initialText={gs1Prefix ?? ''}
          schema={gs1PrefixTextSchema}
          errorMessage={t('setup.gs1Prefix.invalid')}
          submitLabel={t('common.done')}
          onSubmit={(prefix) => form.setValue('gs1Prefix', prefix)}
        />
      )}
    />
  );
}
