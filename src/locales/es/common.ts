import type { Translation } from '../translation';

export const common: Translation['common'] = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Hecho',
  save: 'Guardar',
  tryAgain: 'Reintentar',
  refresh: 'Actualizar',
  loading: 'Cargando…',
  notLoaded: 'No se ha podido cargar',
  erase: 'Borrar',
  keypad: 'Teclado numérico',
  showMore: 'Ver más ({{hiddenCount}})',
  moreOptions: 'Más opciones',
  scan: 'Escanear',
  scanWithCamera: 'Escanear con cámara',
  clearSearch: 'Borrar búsqueda',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
};
