import type { Query } from '../lib/use-query';
import { useServerQuery } from '../lib/use-server-query';
import { Loaded } from './loaded';
import { Notice } from './notice';
import { PickerSheet, type Choice } from './picker-sheet';

interface QueryPickerSheetProps<Value> {
  title: string;
  /** Must keep its identity between renders, as for `useQuery`. */
  fetchChoices: Query<Choice<Value>[]>;
  emptyText?: string;
  selected: Value;
  onPick: (value: Value, label: string) => void;
  onClose: () => void;
}

/** A picker whose choices come from the server, with loading, empty and error states. */
export function QueryPickerSheet<Value extends string | null>(props: QueryPickerSheetProps<Value>) {
  const { fetchChoices, emptyText, onPick, ...pickerProps } = props;
  const query = useServerQuery(fetchChoices);
  const choices = query.data ?? [];
  const getLabel = (value: Value) => choices.find((choice) => choice.value === value)?.label ?? '';

  return (
    <PickerSheet {...pickerProps} choices={choices} onPick={(value) => onPick(value, getLabel(value))}>
      <Loaded query={query}>
        {() => choices.length === 0 && emptyText && <Notice signal="quiet" text={emptyText} />}
      </Loaded>
    </PickerSheet>
  );
}
