import type { Translation } from '../translation';

export const common: Translation['common'] = {
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  done: 'Klaar',
  save: 'Opslaan',
  tryAgain: 'Opnieuw proberen',
  refresh: 'Vernieuwen',
  loading: 'Laden…',
  notLoaded: 'Laden is niet gelukt',
  erase: 'Wissen',
  keypad: 'Cijfertoetsen',
  showMore: 'Meer tonen ({{hiddenCount}})',
  moreOptions: 'Meer opties',
  scan: 'Scannen',
  scanWithCamera: 'Scannen met camera',
  clearSearch: 'Zoekopdracht wissen',
  showPassword: 'Wachtwoord tonen',
  hidePassword: 'Wachtwoord verbergen',
};
