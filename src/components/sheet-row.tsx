import { useState, type ComponentProps, type ReactNode } from 'react';
import { OptionRow } from './option-row';

interface SheetRowProps extends Pick<ComponentProps<typeof OptionRow>, 'icon' | 'hue' | 'title' | 'description'> {
  renderSheet: (sheetProps: { title: string; onClose: () => void }) => ReactNode;
}

/** An `OptionRow` that opens a bottom sheet and owns its open state. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <OptionRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet({ title: rowProps.title, onClose: () => setIsOpen(false) })}
    </>
  );
}
