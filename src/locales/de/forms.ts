import type { Translation } from '../translation';

export const forms: Translation['forms'] = {
  offline: 'Offline – Speichern geht nur mit dem Server.',
  unsaved: {
    title: 'Änderungen verwerfen?',
    message: 'Die Änderungen auf dieser Seite sind nicht gespeichert.',
    discard: 'Änderungen verwerfen',
    keep: 'Weiter bearbeiten',
  },
  email: 'E-Mail',
  emailInvalid: 'Eine E-Mail-Adresse eingeben, etwa name@firma.de.',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  passwordHint: 'Mindestens {{min}} Zeichen.',
  passwordInvalid: '{{min}} bis {{max}} Zeichen verwenden.',
};
