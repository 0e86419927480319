import type { Translation } from '../translation';

export const activity: Translation['activity'] = {
  title: 'Aktivität',
  period: { label: 'Zeitraum', days: '{{days}} Tage' },
  postings_one: '{{count}} Buchung',
  postings_other: '{{count}} Buchungen',
  chart: 'Buchungen pro Tag. {{days}}',
  empty: {
    title: 'Keine Buchungen in diesem Zeitraum',
    sentence: 'Vorgänge erscheinen hier, sobald sie in Business Central gebucht sind.',
  },
  lists: {
    label: 'Liste',
    shorts: { title: 'Fehlmengen', empty: 'In diesem Zeitraum wurde keine Fehlmenge gemeldet.' },
    typed: { title: 'Handeingaben', empty: 'In diesem Zeitraum wurde jeder Eintrag gescannt.' },
    approvals: { title: 'Freigaben', empty: 'In diesem Zeitraum wurde keine Teillieferung freigegeben.' },
  },
  truncated: 'Die Liste zeigt nur die neuesten Zeilen. Das Diagramm zählt alle Buchungen.',
  short: '{{amount}} zu wenig',
  partialShipment: 'Teillieferung',
  approvedBy: 'Freigegeben von {{name}}',
};
