import type { Translation } from '../translation';

export const setup: Translation['setup'] = {
  title: 'Configuración',
  firstRun: 'Conecta {{company}} a Business Central para empezar.',
  saved: 'Guardado para todos los terminales',
  groups: {
    connection: 'Business Central',
    steps: 'Qué escanear',
    tolerances: 'Tolerancias',
    outbound: 'Picking y envío',
    pallets: 'Palés',
  },
  tenant: {
    label: 'Inquilino (tenant)',
    placeholder: 'Id. de inquilino o dominio',
    invalid: 'Introduce el id. de inquilino de Microsoft Entra o un dominio como empresa.onmicrosoft.com.',
  },
  environment: {
    label: 'Entorno',
    placeholder: 'Por ejemplo, Production',
    invalid: 'Introduce el nombre del entorno, como Production: una letra y luego letras, dígitos, - o _.',
  },
  company: {
    title: 'Empresa',
    nameUnavailable: 'Guardada; no se pudo cargar el nombre',
    none: 'Elige de la lista',
    invalid: 'Elige la empresa.',
    empty: 'Este entorno no tiene empresas. Crea primero una en Business Central.',
  },
  location: {
    title: 'Almacén por defecto',
    none: 'Ninguno',
    noneDescription: 'Cada usuario elige un almacén',
    unsupported: 'No puede registrar: {{flows}}',
  },
  test: { action: 'Probar conexión', connected: 'Conectado' },
  confirm: {
    findingsTitle: '¿Guardar con problemas?',
    findingsMessage:
      'La prueba de conexión ha fallado. Hasta que se corrija, puede fallar la carga o el registro de documentos.',
    saveAnyway: 'Guardar igualmente',
    switchTitle: '¿Cambiar la conexión?',
    switchMessage:
      'Todos los terminales pasan a la nueva conexión. Lo escaneado con la actual se conserva y nunca se registra en la nueva.',
    switch: 'Cambiar conexión',
  },
  switches: {
    requireBin: { title: 'Exigir ubicación', description: 'En almacenes con ubicaciones' },
    requireLot: { title: 'Exigir lote', description: 'También en productos sin seguimiento' },
    requireExpiry: { title: 'Exigir caducidad', description: 'También en productos sin seguimiento' },
    perUnitScan: { title: 'Escanear cada unidad', description: 'Cada escaneo suma 1; no se teclean cantidades' },
    anyLineOrder: { title: 'Líneas en cualquier orden', description: 'Escanear un producto lleva a su línea' },
    allowOtherBin: { title: 'Sacar de otra ubicación', description: 'Vale cualquier ubicación con el producto' },
    binScanAcceptsQty: {
      title: 'Confirmar con la ubicación',
      description: 'Escanear la siguiente ubicación acepta la cantidad sugerida',
    },
    palletOptional: { title: 'Palé opcional', description: 'Envíos y salidas sin palé, para paquetes' },
  },
  tolerance: {
    label: 'Porcentaje',
    value: '{{value}}\u00a0%',
    invalid: 'Introduce un número entre {{min}} y {{max}}.',
    overReceiptPct: {
      title: 'Tolerancia de recepción en exceso',
      message:
        'Cuánto se puede recibir por encima de lo pedido. Business Central necesita un código de recepción en exceso que lo permita.',
    },
    productionTolerancePct: {
      title: 'Tolerancia de producción',
      message: 'Cuánto pueden superar el consumo y la salida la cantidad de la orden de producción.',
    },
  },
  earliestExpiryFirst: {
    title: 'Primero lo que caduca antes',
    off: { label: 'Desactivado', description: 'Vale cualquier lote disponible' },
    warn: { label: 'Avisar', description: 'Avisa si otro lote caduca antes' },
    enforce: { label: 'Exigir', description: 'Rechaza un lote si otro caduca antes' },
  },
  gs1Prefix: {
    title: 'Prefijo de empresa GS1',
    label: 'Prefijo',
    none: 'Sin definir: no se pueden emitir SSCC',
    message:
      'La salida de producción numera los palés nuevos con el prefijo de tu licencia GS1. Déjalo vacío para no numerarlos.',
    invalid: 'Un prefijo de empresa GS1 tiene de 4 a 12 dígitos.',
  },
  findings: {
    unreachable: {
      cause: 'Business Central no ha respondido correctamente. {{detail}}',
      resolution: 'Comprueba el acceso a internet del servidor y el estado del servicio de Microsoft, y reinténtalo.',
    },
    unknownTenant: {
      cause: 'Microsoft no conoce el inquilino «{{detail}}».',
      resolution:
        'Copia el id. de inquilino de la información general del centro de administración de Microsoft Entra.',
    },
    wrongSecret: {
      cause: 'Microsoft ha rechazado el secreto de cliente del servidor.',
      resolution: 'Configura en el servidor el valor del secreto, no su id., y reinícialo.',
    },
    expiredSecret: {
      cause: 'El secreto de cliente del servidor ha caducado.',
      resolution: 'Crea otro en el registro de la aplicación, configúralo en el servidor y reinícialo.',
    },
    noConsent: {
      cause: 'Este inquilino no ha dado acceso a Dockbeam.',
      resolution:
        'Concede el consentimiento de administrador a API.ReadWrite.All y habilita el id. de cliente en la página Aplicaciones de Microsoft Entra de Business Central.',
    },
    unknownEnvironment: {
      cause: 'Este inquilino no tiene el entorno «{{detail}}».',
      resolution: 'Copia su nombre del centro de administración de Business Central.',
    },
    unknownCompany: { cause: 'Esa empresa no existe en este entorno.', resolution: 'Elige la empresa de la lista.' },
    extensionMissing: {
      cause: 'La extensión Dockbeam no está instalada en este entorno.',
      resolution: 'Cárgala en el centro de administración de Business Central.',
    },
    extensionTooOld: {
      cause: 'La extensión Dockbeam ({{detail}}) es demasiado antigua para este servidor.',
      resolution: 'Carga la que venía con el servidor.',
    },
    missingPermission: {
      cause: 'A Dockbeam le falta un permiso en Business Central ({{detail}}).',
      resolution: 'Asigna sus conjuntos de permisos en la página Aplicaciones de Microsoft Entra.',
    },
    unknownLocation: {
      cause: 'Esta empresa no tiene el almacén «{{detail}}».',
      resolution: 'Elige el almacén por defecto de la lista.',
    },
    unsupportedLocation: {
      cause: 'El almacén {{detail}} usa ubicaciones o pickings de inventario, que Dockbeam no puede registrar.',
      resolution: 'En su ficha de almacén, desactívalos o usa documentos de almacén en su lugar.',
    },
    postingPolicy: {
      cause: 'Business Central ocultaría los errores de registro de almacén.',
      resolution:
        'En Configuración de almacén, elige para recepciones y envíos la directiva de registro que se detiene y muestra el primer error.',
    },
    noOverReceiptCode: {
      cause: 'Business Central no tiene un código de recepción en exceso para una tolerancia del {{detail}}\u00a0%.',
      resolution: 'Añade uno que no requiera aprobación o pon la tolerancia a 0.',
    },
  },
  addHandheld: {
    title: 'Añadir terminal',
    code: 'Código de alta de {{host}}',
    steps: {
      open: 'Abre Dockbeam en el nuevo terminal.',
      scan: 'Escanea este código o escribe la dirección que hay debajo.',
      signIn: 'Confirma el servidor e inicia sesión con contraseña.',
    },
    noSecret: 'El código solo contiene la dirección del servidor.',
  },
};
