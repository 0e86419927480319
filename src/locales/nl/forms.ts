import type { Translation } from '../translation';

export const forms: Translation['forms'] = {
  offline: 'Offline – voor opslaan is de server nodig.',
  unsaved: {
    title: 'Wijzigingen verwerpen?',
    message: 'Je wijzigingen op dit scherm zijn niet opgeslagen.',
    discard: 'Wijzigingen verwerpen',
    keep: 'Verder bewerken',
  },
  email: 'E-mail',
  emailInvalid: 'Voer een e-mailadres in, zoals naam@bedrijf.nl.',
  password: 'Wachtwoord',
  newPassword: 'Nieuw wachtwoord',
  passwordHint: 'Minstens {{min}} tekens.',
  passwordInvalid: 'Gebruik {{min}} tot {{max}} tekens.',
};
