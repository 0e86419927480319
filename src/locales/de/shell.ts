import type { Translation } from '../translation';

export const shell: Translation['shell'] = {
  tabs: { tasks: 'Aufgaben', queue: 'Buchungen', settings: 'Optionen' },
  actionRequired_one: '{{count}} ist zu klären',
  actionRequired_other: '{{count}} sind zu klären',
  offlineWaiting_one: 'Offline – {{count}} Buchung wartet',
  offlineWaiting_other: 'Offline – {{count}} Buchungen warten',
  offlineSaved: 'Offline – gespeicherte Daten',
  erpFault: 'Gespeicherte Daten. {{reason}}',
  loadingDocuments: 'Belege werden geladen… {{percent}}\u00a0%',
  crashed: {
    title: 'Auf dieser Seite ist ein Fehler aufgetreten',
    sentence: 'Ihre Scans und wartenden Buchungen sind auf diesem Gerät gesichert.',
    action: 'Zu den Aufgaben',
  },
  noStorage: {
    title: 'Dockbeam kann seinen Speicher nicht öffnen',
    sentence:
      'Ist die App in einem anderen Fenster oder Tab offen, dort schließen. Sonst Speicher freigeben. Es ist nichts verloren.',
  },
  notFound: { title: 'Diese Seite gibt es nicht', sentence: 'Der Link ist vielleicht veraltet.' },
};

export const flows: Translation['flows'] = {
  receive: 'Eingang',
  prodPick: 'Material picken',
  consumption: 'Verbrauch',
  output: 'Istmeldung',
  ship: 'Versand',
};

export const roles: Translation['roles'] = { operator: 'Lagerkraft', supervisor: 'Leitung' };
