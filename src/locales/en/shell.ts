export const shell = {
  tabs: { tasks: 'Tasks', queue: 'Queue', settings: 'Settings' },
  actionRequired_one: '{{count}} needs attention',
  actionRequired_other: '{{count}} need attention',
  offlineWaiting_one: 'Offline – {{count}} posting waiting',
  offlineWaiting_other: 'Offline – {{count}} postings waiting',
  offlineSaved: 'Offline – showing saved data',
  erpFault: 'Showing saved data. {{reason}}',
  loadingDocuments: 'Loading documents… {{percent}}%',
  crashed: {
    title: 'This screen ran into a problem',
    sentence: 'Your scans and queued postings are safe on this handheld.',
    action: 'Back to Tasks',
  },
  noStorage: {
    title: 'Dockbeam cannot open its storage',
    sentence:
      'If it is open in another window or tab, close that one. Otherwise free some space. Nothing has been lost.',
  },
  notFound: { title: 'There is no such screen', sentence: 'The link may be out of date.' },
};

export const flows = {
  receive: 'Receive',
  prodPick: 'Production Pick',
  consumption: 'Consumption',
  output: 'Output',
  ship: 'Ship',
};

export const roles = { operator: 'Operator', supervisor: 'Supervisor' };
