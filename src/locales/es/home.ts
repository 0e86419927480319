import type { Translation } from '../translation';

export const tasks: Translation['tasks'] = {
  greeting: { morning: 'Buenos días', afternoon: 'Buenas tardes', evening: 'Buenas noches' },
  today: 'Hoy',
  due_one: 'Vence {{count}} documento',
  due_other: 'Vencen {{count}} documentos',
  nothingDue: 'No vence nada',
  resume: 'Seguir {{number}}',
  tileLabel: '{{name}}, abiertos: {{openCount}}',
  chooseLocationFirst: 'Elige un almacén para ver sus tareas',
  scanInstruction: 'Escanea un documento, etiqueta o tarjeta',
  chooseFlow: '{{number}}: ¿qué tarea?',
  location: {
    title: 'Almacén',
    current: 'Almacén {{locationCode}}',
    choose: 'Elige almacén',
    assigned: 'Tu almacén asignado es {{locationCode}}. Un supervisor puede cambiarlo en Personal.',
  },
  noConnection: {
    title: 'Aún sin conexión con Business Central',
    operator: 'Pide a un supervisor que configure la conexión. Después aparecerán aquí tus tareas.',
    supervisor: 'Conecta la empresa para ver sus documentos abiertos.',
  },
};

export const documents: Translation['documents'] = {
  search: 'Busca o escanea',
  filter: 'Filtro',
  filters: { all: 'Todos', due: 'Para hoy', inProgress: 'En curso', open: 'Abiertos' },
  status: { open: 'Abierto', inProgress: 'En curso', captured: 'En cola', needsAttention: 'Revisar la cola' },
  progress: 'Progreso',
  percent: '{{percent}}\u00a0%',
  dueOn: 'Vence el {{date}}',
  dueToday: 'Vence hoy, {{date}}',
  overdue: 'Venció el {{date}}',
  colleagues: 'También en ello: {{names}}',
  scanInstruction: 'Escanea un documento o producto',
  unknownScan: 'Ningún documento de la lista coincide con {{code}}',
  otherFlow: '{{number}} pertenece a {{flow}}',
  withItem: 'Con el producto {{itemNo}}',
  showAll: 'Ver todos',
  empty: {
    title: 'No hay documentos abiertos en este almacén',
    sentence: 'Los documentos lanzados aparecen aquí automáticamente.',
  },
  noMatch: { title: 'Sin resultados', sentence: 'Prueba otro número, nombre o filtro.' },
  notLoaded: {
    title: 'Aún no hay datos de este almacén',
    sentence: 'Los documentos se cargarán en cuanto respondan el servidor y el ERP.',
  },
};

export const settings: Translation['settings'] = {
  companySection: 'Empresa',
  deviceSection: 'Este terminal',
  accountSection: 'Cuenta',
  setup: { title: 'Configuración', description: 'Business Central y reglas de escaneo' },
  staff: { title: 'Personal', description: 'Usuarios, roles y tarjetas' },
  addHandheld: { title: 'Añadir terminal', description: 'Mostrar el código de alta' },
  recall: { title: 'Trazabilidad', description: 'Seguir un lote o palé' },
  activity: { title: 'Actividad', description: 'Registros, faltas y aprobaciones' },
  language: 'Idioma',
  scannerTest: { title: 'Prueba de escáner', description: 'Ver qué envía el escáner' },
  server: 'Servidor',
  password: 'Cambiar contraseña',
  signOut: {
    offline: 'No hay conexión con el servidor. Nadie podrá iniciar sesión aquí hasta que vuelva.',
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Las lecturas y los registros en cola se quedan en este terminal y se envían cuando alguien inicie sesión.',
  },
  version: 'Dockbeam {{version}}',
};

export const lookup: Translation['lookup'] = {
  title: 'Consulta',
  search: 'Producto, lote, palé…',
  instruction: 'Escanea un producto, ubicación, lote o palé',
  sentence: 'Verás su stock en este almacén, por orden de caducidad.',
  unknownScan: 'Nada coincide con {{code}} en este almacén',
  dataAsOf: 'Stock a {{moment}}',
  total: '{{amount}} en stock',
  upTo: 'hasta {{amount}}',
  noStock: 'No hay stock en este almacén.',
  fromRecord: 'El ERP no hace seguimiento de este palé. Esto es lo que se anotó en Dockbeam.',
  matchingItems: 'Productos que coinciden',
  openDocuments: 'Documentos abiertos con este producto',
};
