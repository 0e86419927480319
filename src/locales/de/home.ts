import type { Translation } from '../translation';

export const tasks: Translation['tasks'] = {
  greeting: { morning: 'Guten Morgen', afternoon: 'Guten Tag', evening: 'Guten Abend' },
  today: 'Heute',
  due_one: '{{count}} Beleg fällig',
  due_other: '{{count}} Belege fällig',
  nothingDue: 'Nichts ist fällig',
  resume: '{{number}} fortsetzen',
  tileLabel: '{{name}}, {{openCount}} offen',
  chooseLocationFirst: 'Lagerort wählen, um Aufgaben zu sehen',
  scanInstruction: 'Beleg, Etikett oder Ausweis scannen',
  chooseFlow: '{{number}}: welche Aufgabe?',
  location: {
    title: 'Lagerort',
    current: 'Lagerort {{locationCode}}',
    choose: 'Lagerort wählen',
    assigned: 'Sie sind {{locationCode}} zugeordnet. Die Lagerleitung kann das unter „Personal“ ändern.',
  },
  noConnection: {
    title: 'Noch nicht mit Business Central verbunden',
    operator: 'Die Lagerleitung muss die Verbindung einrichten. Danach erscheinen hier Ihre Aufgaben.',
    supervisor: 'Verbinden Sie die Firma, um ihre offenen Belege zu sehen.',
  },
};

export const documents: Translation['documents'] = {
  search: 'Suche oder Scan',
  filter: 'Filter',
  filters: { all: 'Alle', due: 'Fällig', inProgress: 'In Arbeit', open: 'Offen' },
  status: { open: 'Offen', inProgress: 'In Arbeit', captured: 'Wird gebucht', needsAttention: 'Buchung prüfen' },
  progress: 'Fortschritt',
  percent: '{{percent}}\u00a0%',
  dueOn: 'Fällig am {{date}}',
  dueToday: 'Heute fällig, {{date}}',
  overdue: 'Überfällig seit {{date}}',
  colleagues: 'Auch in Arbeit bei: {{names}}',
  scanInstruction: 'Beleg oder Artikel scannen',
  unknownScan: 'Kein Beleg in dieser Liste passt zu {{code}}',
  otherFlow: '{{number}} gehört zu „{{flow}}“',
  withItem: 'Mit Artikel {{itemNo}}',
  showAll: 'Alle zeigen',
  empty: {
    title: 'Keine offenen Belege an diesem Lagerort',
    sentence: 'Freigegebene Belege erscheinen hier automatisch.',
  },
  noMatch: { title: 'Keine Treffer', sentence: 'Nummer, Name oder Filter ändern.' },
  notLoaded: {
    title: 'Noch keine Daten für diesen Lagerort',
    sentence: 'Die Belege werden geladen, sobald Server und ERP antworten.',
  },
};

export const settings: Translation['settings'] = {
  companySection: 'Firma',
  deviceSection: 'Dieses Gerät',
  accountSection: 'Konto',
  setup: { title: 'Einrichtung', description: 'Business Central und Scanregeln' },
  staff: { title: 'Personal', description: 'Benutzer, Rollen und Ausweise' },
  addHandheld: { title: 'Gerät hinzufügen', description: 'Setup-Code anzeigen' },
  recall: { title: 'Rückruf', description: 'Charge oder Palette verfolgen' },
  activity: { title: 'Aktivität', description: 'Buchungen, Fehlmengen und Freigaben' },
  language: 'Sprache',
  scannerTest: { title: 'Scannertest', description: 'Sehen, was der Scanner sendet' },
  server: 'Server',
  password: 'Passwort ändern',
  signOut: {
    offline: 'Der Server ist nicht erreichbar. Solange kann sich niemand an diesem Gerät anmelden.',
    action: 'Abmelden',
    title: 'Abmelden?',
    message: 'Scans und wartende Buchungen bleiben auf diesem Gerät und werden nach der nächsten Anmeldung gesendet.',
  },
  version: 'Dockbeam {{version}}',
};

export const lookup: Translation['lookup'] = {
  title: 'Bestand',
  search: 'Artikel, Platz, Charge…',
  instruction: 'Artikel, Platz, Charge oder Palette scannen',
  sentence: 'Sie sehen den Bestand an diesem Lagerort, frühestes MHD zuerst.',
  unknownScan: 'An diesem Lagerort passt nichts zu {{code}}',
  dataAsOf: 'Stand: {{moment}}',
  total: '{{amount}} auf Lager',
  upTo: 'bis zu {{amount}}',
  noStock: 'Kein Bestand an diesem Lagerort.',
  fromRecord: 'Das ERP verfolgt diese Palette nicht. Dies wurde in Dockbeam für sie erfasst.',
  matchingItems: 'Passende Artikel',
  openDocuments: 'Offene Belege mit diesem Artikel',
};
