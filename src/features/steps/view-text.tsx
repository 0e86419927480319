import type { ComponentProps } from 'react';
import { Text } from '../../components/text';
import type { WorkView } from '../../lib/work/types';
import { useWorkView } from './steps-slice';

interface ViewTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  selectText: (view: WorkView) => string | null | undefined;
}

/** Subscribes to its own text, so that a scan re-renders this element and not the layout around it. */
export function ViewText({ selectText, ...textProps }: ViewTextProps) {
  const text = useWorkView(selectText);
  return text ? <Text {...textProps}>{text}</Text> : null;
}
