import type { Translation } from '../translation';

export const forms: Translation['forms'] = {
  offline: 'Sin red: para guardar hace falta el servidor.',
  unsaved: {
    title: '¿Descartar los cambios?',
    message: 'Los cambios de esta pantalla no se han guardado.',
    discard: 'Descartar cambios',
    keep: 'Seguir editando',
  },
  email: 'Correo',
  emailInvalid: 'Introduce un correo, como nombre@empresa.es.',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Al menos {{min}} caracteres.',
  passwordInvalid: 'Usa entre {{min}} y {{max}} caracteres.',
};
