import type { Translation } from '../translation';

export const activity: Translation['activity'] = {
  title: 'Actividad',
  period: { label: 'Periodo', days: '{{days}} días' },
  postings_one: '{{count}} registro',
  postings_other: '{{count}} registros',
  chart: 'Registros por día. {{days}}',
  empty: {
    title: 'No hay registros en este periodo',
    sentence: 'El trabajo aparece aquí cuando se registra en Business Central.',
  },
  lists: {
    label: 'Lista',
    shorts: { title: 'Faltas', empty: 'Ninguna línea se cerró con faltas en este periodo.' },
    typed: { title: 'Lecturas a mano', empty: 'Todas las lecturas de este periodo se escanearon.' },
    approvals: { title: 'Aprobaciones', empty: 'No se aprobó ningún envío parcial en este periodo.' },
  },
  truncated: 'Solo se muestran las filas más recientes. El gráfico cuenta todos los registros.',
  short: 'Falta: {{amount}}',
  partialShipment: 'Envío parcial',
  approvedBy: 'Aprobado por {{name}}',
};
