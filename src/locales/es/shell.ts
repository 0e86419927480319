import type { Translation } from '../translation';

export const shell: Translation['shell'] = {
  tabs: { tasks: 'Tareas', queue: 'Cola', settings: 'Ajustes' },
  actionRequired_one: '{{count}} por resolver',
  actionRequired_other: '{{count}} por resolver',
  offlineWaiting_one: 'Sin red: {{count}} registro en espera',
  offlineWaiting_other: 'Sin red: {{count}} registros en espera',
  offlineSaved: 'Sin red: datos guardados',
  erpFault: 'Se muestran datos guardados. {{reason}}',
  loadingDocuments: 'Cargando documentos… {{percent}}\u00a0%',
  crashed: {
    title: 'Esta pantalla ha tenido un problema',
    sentence: 'Tus lecturas y registros en cola están a salvo en este terminal.',
    action: 'Volver a Tareas',
  },
  noStorage: {
    title: 'Dockbeam no puede abrir sus datos',
    sentence: 'Si está abierto en otra ventana o pestaña, ciérrala. Si no, libera espacio. No se ha perdido nada.',
  },
  notFound: { title: 'Esta pantalla no existe', sentence: 'Puede que el enlace sea antiguo.' },
};

export const flows: Translation['flows'] = {
  receive: 'Recepción',
  prodPick: 'Picking de prod.',
  consumption: 'Consumo',
  output: 'Salida de prod.',
  ship: 'Envío',
};

export const roles: Translation['roles'] = { operator: 'Operario', supervisor: 'Supervisor' };
