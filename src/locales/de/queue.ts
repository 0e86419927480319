import type { Translation } from '../translation';

export const queue: Translation['queue'] = {
  filters: { all: 'Alle', actionRequired: 'Zu klären', pending: 'Wartend', posted: 'Verlauf' },
  states: {
    queued: 'Wartet',
    sending: 'Wird gesendet',
    posted: 'Gebucht',
    failed: 'Fehlgeschlagen',
    stale: 'Im ERP geändert',
    awaitingApproval: 'Freigabe nötig',
    unposted: 'Nicht gebucht',
  },
  actions: {
    withdraw: 'Zurückholen',
    retry: 'Wiederholen',
    edit: 'Ändern',
    discard: 'Verwerfen',
    approve: 'Freigeben',
    review: 'Prüfen',
    writeOff: 'Löschen',
  },
  otherDevice: 'Anderes Gerät',
  erpNumbers: 'ERP-Nr. {{numbers}}',
  showEntries: 'Einträge anzeigen',
  entriesTitle: 'Einträge zu {{number}}',
  askSupervisor: {
    failed: 'Die Einträge bleiben erhalten. Die Lagerleitung kann die Buchung wiederholen, ändern oder verwerfen.',
    unposted: 'Die Einträge bleiben erhalten. Die Lagerleitung kann sie auf diesem Gerät löschen.',
  },
  blocked: 'Wartet auf eine frühere Buchung dieses Fertigungsauftrags, die zu klären ist.',
  attemptFailed: 'Versuch {{attempt}} kam nicht durch, der nächste folgt automatisch. {{reason}}',
  unposted: {
    documentClosed: 'Das ERP hat den Beleg geschlossen, bevor diese Einträge gebucht wurden.',
    lineClosed: 'Das ERP hat die Zeile geschlossen oder geändert, bevor diese Einträge gebucht wurden.',
    otherConnection: 'Diese Einträge wurden mit einer anderen Verbindung zu Business Central gescannt.',
    otherLocation: 'Diese Einträge wurden am Lagerort {{locationCode}} gescannt und sind noch nicht gebucht.',
  },
  outcomes: {
    discarded: 'Buchung verworfen. {{number}} ist wieder in Arbeit.',
    posted: '{{number}} hat das ERP doch erreicht und ist gebucht.',
    settledElsewhere: '{{name}} hat {{number}} schon geklärt.',
  },
  discard: {
    title: 'Buchung für {{number}} verwerfen?',
    message_one: '{{count}} Eintrag bleibt erhalten, und der Beleg ist wieder in Arbeit.',
    message_other: '{{count}} Einträge bleiben erhalten, und der Beleg ist wieder in Arbeit.',
    action: 'Buchung verwerfen',
  },
  writeOff: {
    title: 'Einträge zu {{number}} löschen?',
    message_one: '{{count}} Eintrag wird endgültig gelöscht und nie ans ERP gesendet.',
    message_other: '{{count}} Einträge werden endgültig gelöscht und nie ans ERP gesendet.',
  },
  empty: {
    title: 'Keine Buchungen',
    sentence: 'Jeder Beleg, den Sie buchen, erscheint hier mit seinem Ergebnis.',
    action: 'Zu den Aufgaben',
  },
  noMatch: { title: 'Keine Treffer', sentence: 'Keine Buchung passt zu diesem Filter.' },
};
