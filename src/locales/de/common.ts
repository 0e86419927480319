import type { Translation } from '../translation';

export const common: Translation['common'] = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
  refresh: 'Aktualisieren',
  loading: 'Wird geladen…',
  notLoaded: 'Laden fehlgeschlagen',
  erase: 'Löschen',
  keypad: 'Ziffernblock',
  showMore: 'Mehr anzeigen ({{hiddenCount}})',
  moreOptions: 'Weitere Optionen',
  scan: 'Scannen',
  scanWithCamera: 'Mit Kamera scannen',
  clearSearch: 'Suche löschen',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
};
