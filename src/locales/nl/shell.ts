import type { Translation } from '../translation';

export const shell: Translation['shell'] = {
  tabs: { tasks: 'Taken', queue: 'Wachtrij', settings: 'Instellingen' },
  actionRequired_one: '{{count}} vraagt om actie',
  actionRequired_other: '{{count}} vragen om actie',
  offlineWaiting_one: 'Offline – {{count}} boeking wacht',
  offlineWaiting_other: 'Offline – {{count}} boekingen wachten',
  offlineSaved: 'Offline – bewaarde gegevens',
  erpFault: 'Je ziet bewaarde gegevens. {{reason}}',
  loadingDocuments: 'Documenten laden… {{percent}}%',
  crashed: {
    title: 'Er ging iets mis op dit scherm',
    sentence: 'Je scans en wachtende boekingen staan veilig op deze handheld.',
    action: 'Terug naar Taken',
  },
  noStorage: {
    title: 'Dockbeam kan de opslag niet openen',
    sentence:
      'Staat de app open in een ander venster of tabblad, sluit dat dan. Maak anders ruimte vrij. Er is niets verloren.',
  },
  notFound: { title: 'Dit scherm bestaat niet', sentence: 'De link is mogelijk verouderd.' },
};

export const flows: Translation['flows'] = {
  receive: 'Ontvangst',
  prodPick: 'Picken productie',
  consumption: 'Verbruik',
  output: 'Output',
  ship: 'Verzending',
};

export const roles: Translation['roles'] = { operator: 'Medewerker', supervisor: 'Teamleider' };
