import type { Translation } from '../translation';

export const queue: Translation['queue'] = {
  filters: { all: 'Todos', actionRequired: 'Por resolver', pending: 'En espera', posted: 'Historial' },
  states: {
    queued: 'En cola',
    sending: 'Enviando',
    posted: 'Registrado',
    failed: 'Con error',
    stale: 'Cambiado en el ERP',
    awaitingApproval: 'Requiere supervisor',
    unposted: 'Sin registrar',
  },
  actions: {
    withdraw: 'Retirar',
    retry: 'Reintentar',
    edit: 'Editar',
    discard: 'Descartar',
    approve: 'Aprobar',
    review: 'Revisar',
    writeOff: 'Eliminar',
  },
  otherDevice: 'Otro terminal',
  erpNumbers: 'N.º ERP {{numbers}}',
  showEntries: 'Ver lecturas',
  entriesTitle: 'Lecturas de {{number}}',
  askSupervisor: {
    failed: 'Las lecturas se conservan. Un supervisor puede reintentar, editar o descartar este registro.',
    unposted: 'Las lecturas se conservan. Un supervisor puede eliminarlas en este terminal.',
  },
  blocked: 'Espera a un registro anterior de esta orden de producción que está por resolver.',
  attemptFailed: 'El intento {{attempt}} ha fallado; el siguiente se hará automáticamente. {{reason}}',
  unposted: {
    documentClosed: 'El ERP cerró el documento antes de que se registraran estas lecturas.',
    lineClosed: 'El ERP cerró o cambió la línea antes de que se registraran estas lecturas.',
    otherConnection: 'Estas lecturas se hicieron con otra conexión de Business Central.',
    otherLocation: 'Estas lecturas se hicieron en el almacén {{locationCode}} y aún no están registradas.',
  },
  outcomes: {
    discarded: 'Registro descartado. {{number}} vuelve a estar en curso.',
    posted: '{{number}} sí llegó al ERP y está registrado.',
    settledElsewhere: '{{name}} ya ha resuelto {{number}}.',
  },
  discard: {
    title: '¿Descartar el registro de {{number}}?',
    message_one: 'Se conserva {{count}} lectura y el documento vuelve a estar en curso.',
    message_other: 'Se conservan {{count}} lecturas y el documento vuelve a estar en curso.',
    action: 'Descartar registro',
  },
  writeOff: {
    title: '¿Eliminar las lecturas de {{number}}?',
    message_one: '{{count}} lectura se elimina para siempre y no llegará al ERP.',
    message_other: '{{count}} lecturas se eliminan para siempre y no llegarán al ERP.',
  },
  empty: {
    title: 'La cola está vacía',
    sentence: 'Cada documento que registres aparecerá aquí con su resultado.',
    action: 'Ir a Tareas',
  },
  noMatch: { title: 'Sin resultados', sentence: 'Ningún registro coincide con este filtro.' },
};
