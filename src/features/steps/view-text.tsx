import type { ComponentProps } from 'react';
import { Text } from '../../components/text';
import type { WorkView } from '../../lib/work/types';
import { useWorkView } from './steps-slice';

interface ViewTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  selectText: (view: WorkView) => string | null | undefined;
}

const SelectedString = ({ selectText }: Pick<ViewTextProps, 'selectText'>) => useWorkView(selectText);

/** Text that changes with most scans. Only its string re-renders, not the element or the layout around it. */
export function ViewText({ selectText, ...textProps }: ViewTextProps) {
  return (
    <Text {...textProps}>
      <SelectedString selectText={selectText} />
    </Text>
  );
}
