import { OptionGroup, OptionRow } from '../../src/components/option-row';
import type {
  CallFault,
  DevState,
  DocumentChange,
  ErpPostingFault,
  ErpSwitches,
  TokenExpiry,
} from '../backend/dev-api';
import { CommandGroup, type Command } from './command-group';
import { callDevRoute } from './dev-client';
import { useOpenDocumentId } from './use-open-document-id';

export interface StateProps {
  state: DevState;
  onStateChange(state: DevState): void;
}

const createCallCommand = (label: string, confirmation: string, fault: CallFault): Command => ({
  label,
  confirmation,
  execute: () => callDevRoute('POST /dev/next-call', fault),
});

const createErpCommand = (label: string, confirmation: string, fault: ErpPostingFault): Command => ({
  label,
  confirmation,
  execute: () => callDevRoute('POST /dev/erp/next-posting', { fault }),
});

const createTokenCommand = (label: string, confirmation: string, scope: TokenExpiry): Command => ({
  label,
  confirmation,
  execute: () => callDevRoute('POST /dev/expire-tokens', { scope }),
});

const ERP_COMMANDS = [
  createErpCommand('Throttle', 'The next posting gets a 429.', 'throttle'),
  createErpCommand('Lock', 'The next posting finds its document locked.', 'lock'),
  createErpCommand('Commit, then drop', 'The next posting is booked, but its reply is lost.', 'commitThenDrop'),
];

const CALL_COMMANDS = [
  createCallCommand('Delay', 'The next call waits 12 seconds.', { type: 'delay' }),
  createCallCommand('Drop request', 'The next call never reaches the server.', { type: 'drop' }),
  createCallCommand('Drop reply', 'The next call runs, but its reply is lost.', { type: 'dropReply' }),
  createCallCommand('Reject', 'The next call gets a 503.', { type: 'reject' }),
];

const TOKEN_COMMANDS = [
  createTokenCommand('Expire access token', 'The app refreshes its token at the next call.', 'access'),
  createTokenCommand('Expire session', 'The next call opens Sign-in.', 'session'),
];

export function FaultsTab({ state, onStateChange }: StateProps) {
  const documentId = useOpenDocumentId();
  const createDocumentCommand = (label: string, confirmation: string, change: DocumentChange): Command => ({
    label,
    confirmation,
    async execute() {
      if (!documentId) throw new Error('Open a document in the app first.');
      await callDevRoute('POST /dev/erp/change-document', { documentId, change });
    },
  });
  const bindSwitch = (name: keyof ErpSwitches) => ({
    on: state.erpSwitches[name],
    onToggle: (isOn: boolean) => callDevRoute('POST /dev/erp/switches', { [name]: isOn }).then(onStateChange),
  });
  return (
    <>
      <OptionGroup title="Until switched off">
        <OptionRow
          icon="close-octagon"
          hue="brick"
          title="ERP rejects postings"
          description="Each posting fails with the ERP’s text"
          {...bindSwitch('rejectPostings')}
        />
        <OptionRow
          icon="cloud-off-outline"
          hue="amber"
          title="ERP is unavailable"
          description="Postings stay queued and are retried"
          {...bindSwitch('unavailable')}
        />
        <OptionRow
          icon="timer-sand"
          hue="violet"
          title="ERP is slow"
          description="Each ERP request takes three seconds"
          {...bindSwitch('slow')}
        />
      </OptionGroup>
      <CommandGroup
        title="The open document, in the ERP"
        description="Record an entry, change the document as an office user would, then press Post."
        commands={[
          createDocumentCommand('Halve its quantities', 'The ERP now expects half of each line.', 'halveQuantities'),
          createDocumentCommand('Close it', 'The document is closed in the ERP.', 'close'),
        ]}
      />
      <CommandGroup
        title="The ERP’s next posting"
        description="Whichever you choose, the ledger must get the posting exactly once."
        commands={ERP_COMMANDS}
      />
      <CommandGroup
        title="The app’s next call to the server"
        description="Any call counts, including a background refresh."
        commands={CALL_COMMANDS}
      />
      <CommandGroup title="Session" description="The queue is kept in both cases." commands={TOKEN_COMMANDS} />
    </>
  );
}
