import type { Translation } from '../translation';

export const activity: Translation['activity'] = {
  title: 'Activiteit',
  period: { label: 'Periode', days: '{{days}} dagen' },
  postings_one: '{{count}} boeking',
  postings_other: '{{count}} boekingen',
  chart: 'Boekingen per dag. {{days}}',
  empty: {
    title: 'Geen boekingen in deze periode',
    sentence: 'Werk verschijnt hier zodra het in Business Central is geboekt.',
  },
  lists: {
    label: 'Lijst',
    shorts: { title: 'Manco’s', empty: 'In deze periode is geen manco gemeld.' },
    typed: { title: 'Handinvoer', empty: 'In deze periode is elke registratie gescand.' },
    approvals: { title: 'Goedkeuringen', empty: 'In deze periode is geen deellevering goedgekeurd.' },
  },
  truncated: 'De lijst toont alleen de nieuwste rijen. De grafiek telt alle boekingen.',
  short: '{{amount}} manco',
  partialShipment: 'Deellevering',
  approvedBy: 'Goedgekeurd door {{name}}',
};
