import type { Translation } from '../translation';

export const queue: Translation['queue'] = {
  filters: { all: 'Alle', actionRequired: 'Actie nodig', pending: 'Wachtend', posted: 'Historie' },
  states: {
    queued: 'In wachtrij',
    sending: 'Wordt verstuurd',
    posted: 'Geboekt',
    failed: 'Mislukt',
    stale: 'Gewijzigd in het ERP',
    awaitingApproval: 'Teamleider nodig',
    unposted: 'Niet geboekt',
  },
  actions: {
    withdraw: 'Terughalen',
    retry: 'Opnieuw',
    edit: 'Wijzigen',
    discard: 'Verwerpen',
    approve: 'Goedkeuren',
    review: 'Controleren',
    writeOff: 'Verwijderen',
  },
  otherDevice: 'Andere handheld',
  erpNumbers: 'ERP-nr. {{numbers}}',
  showEntries: 'Registraties tonen',
  entriesTitle: 'Registraties van {{number}}',
  askSupervisor: {
    failed: 'De registraties blijven bewaard. Een teamleider kan de boeking opnieuw proberen, wijzigen of verwerpen.',
    unposted: 'De registraties blijven bewaard. Een teamleider kan ze op deze handheld verwijderen.',
  },
  blocked: 'Wacht op een eerdere boeking van deze productieorder waarvoor actie nodig is.',
  attemptFailed: 'Poging {{attempt}} is niet gelukt; de volgende start vanzelf. {{reason}}',
  unposted: {
    documentClosed: 'Het ERP sloot het document voordat deze registraties waren geboekt.',
    lineClosed: 'Het ERP sloot of wijzigde de regel voordat deze registraties waren geboekt.',
    otherConnection: 'Deze registraties zijn gescand via een andere verbinding met Business Central.',
    otherLocation: 'Deze registraties zijn gescand op vestiging {{locationCode}} en zijn nog niet geboekt.',
  },
  outcomes: {
    discarded: 'Boeking verworpen. {{number}} staat weer op Bezig.',
    posted: '{{number}} had het ERP toch bereikt en is geboekt.',
    settledElsewhere: '{{name}} heeft {{number}} al afgehandeld.',
  },
  discard: {
    title: 'Boeking voor {{number}} verwerpen?',
    message_one: '{{count}} registratie blijft bewaard en het document gaat terug naar Bezig.',
    message_other: '{{count}} registraties blijven bewaard en het document gaat terug naar Bezig.',
    action: 'Boeking verwerpen',
  },
  writeOff: {
    title: 'Het werk aan {{number}} verwijderen?',
    message_one: '{{count}} registratie wordt definitief verwijderd en komt nooit in het ERP.',
    message_other: '{{count}} registraties worden definitief verwijderd en komen nooit in het ERP.',
  },
  empty: {
    title: 'De wachtrij is leeg',
    sentence: 'Elk document dat je boekt, verschijnt hier met het resultaat.',
    action: 'Naar Taken',
  },
  noMatch: { title: 'Niets gevonden', sentence: 'Geen boeking past bij dit filter.' },
};
