import type { Translation } from '../translation';

export const tasks: Translation['tasks'] = {
  greeting: { morning: 'Goedemorgen', afternoon: 'Goedemiddag', evening: 'Goedenavond' },
  today: 'Vandaag',
  due_one: '{{count}} document te doen',
  due_other: '{{count}} documenten te doen',
  nothingDue: 'Niets gepland',
  resume: 'Hervat {{number}}',
  tileLabel: '{{name}}, {{openCount}} open',
  chooseLocationFirst: 'Kies een vestiging om het werk te zien',
  scanInstruction: 'Scan een document, etiket of badge',
  chooseFlow: '{{number}}: welke taak?',
  location: {
    title: 'Vestiging',
    current: 'Vestiging {{locationCode}}',
    choose: 'Kies vestiging',
    assigned: 'Je bent ingedeeld op {{locationCode}}. Een teamleider kan dat wijzigen bij Personeel.',
  },
  noConnection: {
    title: 'Nog niet verbonden met Business Central',
    operator: 'Vraag een teamleider de verbinding in te stellen. Daarna verschijnt je werk hier.',
    supervisor: 'Verbind het bedrijf om de open documenten te zien.',
  },
};

export const documents: Translation['documents'] = {
  search: 'Zoek of scan',
  filter: 'Filter',
  filters: { all: 'Alle', due: 'Vandaag', inProgress: 'Bezig', open: 'Open' },
  status: { open: 'Open', inProgress: 'Bezig', captured: 'In wachtrij', needsAttention: 'Zie wachtrij' },
  progress: 'Voortgang',
  percent: '{{percent}}%',
  dueOn: 'Gepland op {{date}}',
  dueToday: 'Vandaag, {{date}}',
  overdue: 'Te laat sinds {{date}}',
  colleagues: 'Ook hiermee bezig: {{names}}',
  scanInstruction: 'Scan een document of artikel',
  unknownScan: 'Geen document in deze lijst past bij {{code}}',
  otherFlow: '{{number}} hoort bij {{flow}}',
  withItem: 'Met artikel {{itemNo}}',
  showAll: 'Alles tonen',
  empty: {
    title: 'Geen open documenten op deze vestiging',
    sentence: 'Vrijgegeven documenten verschijnen hier vanzelf.',
  },
  noMatch: { title: 'Niets gevonden', sentence: 'Probeer een ander nummer, een andere naam of een ander filter.' },
  notLoaded: {
    title: 'Nog geen gegevens voor deze vestiging',
    sentence: 'De documenten worden geladen zodra de server en het ERP antwoorden.',
  },
};

export const settings: Translation['settings'] = {
  companySection: 'Bedrijf',
  deviceSection: 'Deze handheld',
  accountSection: 'Account',
  setup: { title: 'Configuratie', description: 'Business Central en de scanregels' },
  staff: { title: 'Personeel', description: 'Gebruikers, rollen en badges' },
  addHandheld: { title: 'Handheld toevoegen', description: 'De koppelcode tonen' },
  recall: { title: 'Tracering', description: 'Een lot of pallet volgen' },
  activity: { title: 'Activiteit', description: 'Boekingen, manco’s en goedkeuringen' },
  language: 'Taal',
  scannerTest: { title: 'Scannertest', description: 'Zien wat de scanner stuurt' },
  server: 'Server',
  password: 'Wachtwoord wijzigen',
  signOut: {
    offline: 'De server is niet bereikbaar. Zolang dat zo is, kan niemand zich hier aanmelden.',
    action: 'Afmelden',
    title: 'Afmelden?',
    message:
      'Scans en wachtende boekingen blijven op deze handheld en worden verstuurd zodra een collega zich aanmeldt.',
  },
  version: 'Dockbeam {{version}}',
};

export const lookup: Translation['lookup'] = {
  title: 'Voorraad',
  search: 'Artikel, locatie, lot…',
  instruction: 'Scan een artikel, locatie, lot of pallet',
  sentence: 'Je ziet de voorraad op deze vestiging, kortste THT eerst.',
  unknownScan: 'Niets op deze vestiging past bij {{code}}',
  dataAsOf: 'Voorraad per {{moment}}',
  total: '{{amount}} op voorraad',
  upTo: 'max. {{amount}}',
  noStock: 'Geen voorraad op deze vestiging.',
  fromRecord: 'Het ERP traceert deze pallet niet. Dit is wat er in Dockbeam op is geregistreerd.',
  matchingItems: 'Gevonden artikelen',
  openDocuments: 'Open documenten met dit artikel',
};
