import { roleSchema, type Role } from '@dockbeam/core/model/account';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionGroup } from '../../components/option-row';
import { PickerSheet, type Choice } from '../../components/picker-sheet';
import { QueryPickerSheet } from '../../components/query-picker-sheet';
import { ROLE_STYLES } from '../../components/role-pill';
import { SheetRow } from '../../components/sheet-row';
import { TextField } from '../../components/text-field';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { i18n } from '../../lib/i18n';
import { toLocationChoice } from '../setup/erp-choices';

async function fetchLocationChoices({ callApi }: Handheld): Promise<Choice<string | null>[]> {
  const { locations } = await callApi('locations', {});
  return [
    {
      value: null,
      label: i18n.t('staff.location.none'),
      description: i18n.t('staff.location.noneDescription'),
      icon: 'domain',
    },
    ...locations.map(toLocationChoice),
  ];
}

/** Autofill is off because it would offer the supervisor's own name. */
export function NameField(fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation();
  return <TextField label={t('staff.name')} autoCapitalize="words" autoComplete="off" {...fieldProps} />;
}

interface AssignmentRowsProps {
  values: { role: Role; locationCode: string | null };
  onRoleChange: (role: Role) => void;
  onLocationChange: (locationCode: string | null) => void;
}

export function AssignmentRows({ values, onRoleChange, onLocationChange }: AssignmentRowsProps) {
  const { t } = useTranslation();
  const roleChoices = roleSchema.options.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`staff.role.${role}`),
    icon: ROLE_STYLES[role].icon,
  }));

  return (
    <OptionGroup title={t('staff.groups.work')}>
      <SheetRow
        icon={ROLE_STYLES[values.role].icon}
        title={t('staff.role.title')}
        description={t(`roles.${values.role}`)}
        renderSheet={(sheetProps) => (
          <PickerSheet {...sheetProps} choices={roleChoices} selected={values.role} onPick={onRoleChange} />
        )}
      />
      <SheetRow
        icon="warehouse"
        title={t('staff.location.title')}
        description={values.locationCode ?? t('staff.location.none')}
        renderSheet={(sheetProps) => (
          <QueryPickerSheet
            {...sheetProps}
            fetchChoices={fetchLocationChoices}
            selected={values.locationCode}
            onPick={onLocationChange}
          />
        )}
      />
    </OptionGroup>
  );
}
