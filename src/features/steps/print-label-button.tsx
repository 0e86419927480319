import { isSscc } from '@dockbeam/core/barcode/keys';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/icon-button';
import { useSnackbar } from '../../components/snackbar';
import { useHandheld, useServices } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import type { EntryView } from '../../lib/work/types';
import { buildPalletLabel } from '../labels/pallet-label';
import { ToolbarButton } from './toolbar-button';

/** Prints the GS1 logistic label of an output entry. Renders nothing for an entry without an SSCC. */
export function PrintLabelButton({ entry: { capture, line }, iconOnly }: { entry: EntryView; iconOnly?: boolean }) {
  const { t } = useTranslation();
  const handheld = useHandheld();
  const { paperwork } = useServices();
  const showSnackbar = useSnackbar();
  const companyName = useStatus((status) => status.account?.company.name ?? '');
  const { palletId, lotNo, expiryDate, qty } = capture;
  if (!palletId || !isSscc(palletId)) return null;

  async function printLabel(sscc: string) {
    const workStore = await handheld.getWorkStore();
    const itemCodes = workStore?.catalog.getItem(line.itemNo)?.codes ?? [];
    const { html, page } = await buildPalletLabel({ companyName, sscc, line, itemCodes, lotNo, expiryDate, qty });
    await paperwork.print(html, page);
  }

  const buttonProps = {
    icon: 'printer',
    label: t('steps.print'),
    onPress: () => printLabel(palletId).catch(() => showSnackbar(t('steps.printFailed'))),
  } as const;
  return iconOnly ? <IconButton look="bare" {...buttonProps} /> : <ToolbarButton {...buttonProps} />;
}
