import { addDays, localDate, parseTypedDate, type IsoDate } from '@dockbeam/core/dates';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { formatDate } from '../../src/lib/format';
import { colors } from '../../src/theme/tokens';
import { deviceSwitches } from '../browser/device-switches';
import { CommandGroup, type Command } from './command-group';
import { callDevRoute } from './dev-client';
import type { StateProps } from './faults-tab';

export function DataTab({ state, onStateChange }: StateProps) {
  const [typedDate, setTypedDate] = useState('');

  /** `getDate` returns null for the real date. */
  const createDateCommand = (label: string, getDate: () => IsoDate | null): Command => ({
    label,
    confirmation: 'The date is set.',
    async execute() {
      const today = getDate();
      onStateChange(await callDevRoute('POST /dev/date', { today }));
      deviceSwitches.set({ clockOffsetMs: today ? calculateClockOffset(today) : 0 });
    },
  });

  function readTypedDate() {
    const date = parseTypedDate(typedDate, state.today);
    if (!date) throw new Error('Enter a date such as 2026-12-01.');
    return date;
  }

  const createResetCommand = (label: string, connected: boolean): Command => ({
    label,
    confirmation: 'Reloading…',
    execute: () => callDevRoute('POST /dev/reset', { connected }).then(onStateChange),
  });

  return (
    <>
      <CommandGroup
        title="Date"
        description={`It is ${formatDate(state.today)} on this handheld, the server and the ERP. The label with expiry 261231 is accepted up to 31 Dec 2026.`}
        commands={[
          createDateCommand('Set date', readTypedDate),
          createDateCommand('Next day', () => addDays(state.today, 1)),
          createDateCommand('Real date', () => null),
        ]}
      >
        <TextInput
          aria-label="New date"
          placeholder="YYYY-MM-DD"
          placeholderTextColor={colors.outline}
          value={typedDate}
          onChangeText={setTypedDate}
          className="min-h-12 w-40 rounded-input border border-outline px-3 font-regular text-body text-on-surface"
        />
      </CommandGroup>
      <CommandGroup
        title="Reset"
        description="Deletes all work on this handheld, the server and the ERP, and loads the sample company again. Without a connection, the supervisor’s first sign-in opens Connection Setup."
        commands={[
          createResetCommand('Reset sample data', true),
          createResetCommand('Reset with no connection', false),
        ]}
      />
    </>
  );
}

/** The difference between two local midnights, so that a daylight-saving change does not shift the date. */
const calculateClockOffset = (date: IsoDate) =>
  Date.parse(`${date}T00:00`) - Date.parse(`${localDate(new Date())}T00:00`);
