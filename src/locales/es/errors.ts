import type { Translation } from '../translation';

export const errors: Translation['errors'] = {
  device: 'El terminal no ha podido hacerlo y no ha cambiado nada. Comprueba que tiene espacio libre y reinténtalo.',
  network: 'Error de red: no se puede acceder al servidor. Comprueba el wifi y reinténtalo.',
  timeout: 'Error de red: el servidor ha tardado demasiado en responder. Reinténtalo.',
  notOurServer:
    'Error de red: la respuesta no viene de un servidor Dockbeam. Comprueba la dirección y si el wifi pide iniciar sesión.',
  invalidAddress: 'No es una dirección de servidor. Un ejemplo: dockbeam.example.com.',
  insecureAddress: 'Este servidor necesita una dirección https://.',
  notAllowed: 'Ya no es posible: ha habido cambios mientras tanto.',
  documentBusy: 'Este terminal ya tiene un registro en curso para ese documento. Espera a que termine.',
  wrongCredentials: 'Correo o contraseña incorrectos',
  wrongBadgeOrPin: 'Tarjeta o PIN incorrectos',
  sessionExpired: 'Tu sesión ha caducado. Vuelve a iniciarla; tus lecturas y registros en cola se conservan.',
  forbidden: 'Solo puede hacerlo un supervisor.',
  badgeLocked:
    'Esta tarjeta está bloqueada por demasiados PIN incorrectos. Usa tu contraseña o pide otra tarjeta a un supervisor.',
  unknownDevice: 'Las tarjetas funcionan cuando alguien de tu empresa ha iniciado sesión aquí con contraseña.',
  wrongPassword: 'La contraseña actual es incorrecta.',
  approverRefused: 'Esas credenciales no son de un supervisor.',
  emailTaken: 'Esa dirección de correo ya está en uso.',
  lastSupervisor: 'La empresa necesita al menos un supervisor activo.',
  noConnection: 'La empresa aún no está conectada a Business Central.',
  otherConnection: 'Se escaneó con otra conexión de Business Central y no se puede registrar en esta.',
  noGs1Prefix: 'Introduce primero el prefijo GS1 de la empresa en Configuración.',
  ssccExhausted: 'Se han usado todos los SSCC de este prefijo GS1.',
  staleDocument: 'El documento cambió en el ERP después de escanearlo.',
  approvalRequired: 'Un supervisor debe aprobar este envío parcial.',
  tooManyRequests: 'Demasiados intentos. Espera unos minutos y reinténtalo.',
  internal: 'El servidor ha tenido un problema. Reinténtalo en un momento.',
  unavailable: 'El servidor está ocupado o reiniciándose. Reinténtalo en un momento.',
};
