import type { Translation } from '../translation';

export const scanner: Translation['scanner'] = {
  inputLabel: 'Entrada del escáner',
  camera: {
    title: 'Escáner de cámara',
    instruction: 'Apunta a un código',
    torch: 'Linterna',
    blocked: 'Cámara bloqueada: usa el escáner físico o actívala en los ajustes',
    openSettings: 'Abrir ajustes',
    failed: 'La cámara no se ha iniciado. Cierra otras apps que la usen o utiliza un escáner físico.',
  },
  test: {
    title: 'Prueba de escáner',
    instruction: 'Escanea el código de prueba',
    waiting: 'Escanea el código de prueba para comprobar el escáner, o cualquier etiqueta para ver su contenido.',
    barcode: 'Código de prueba',
    hint: 'Si el escáner es integrado, imprímelo o abre esta pantalla en otro terminal.',
    print: 'Imprimir',
    received: 'Datos recibidos',
    origin: 'Leído con',
    passed: 'El escáner está bien configurado.',
    otherBarcode: 'Se ha leído el código. Escanea el de prueba para una comprobación completa.',
    possiblyLostSeparator:
      'El lote contiene una fecha: puede faltar un separador. Escanea el código de prueba para saberlo.',
  },
  problems: {
    lostSeparator:
      'Falta el separador y la fecha se une al lote. Configura el escáner para enviar GS, o ~ en su lugar.',
    wrongSeparator: 'El separador llega como otros caracteres. Configura el escáner para enviar GS, o ~ en su lugar.',
    standInNotSet: 'El escáner envía {{separator}} como separador, y aún no está configurado aquí.',
    keyboardLayout:
      'La distribución del teclado cambia algunos caracteres. Usa la misma en el escáner y en este terminal.',
    capsLock: 'Las mayúsculas y minúsculas llegan cambiadas. Desactiva Bloq Mayús y la conversión del escáner.',
    missingCharacters: 'Faltan caracteres. Configura en el escáner una breve pausa entre caracteres.',
    extraCharacters: 'El escáner añade caracteres. Quita su prefijo y su sufijo, y deja solo Intro.',
    noPrefix: 'Activa el ID de código AIM del escáner. Sin él, un código que empiece por lote o fecha se lee mal.',
  },
  refusals: {
    'check-digit': 'El dígito de control del código es erróneo.',
    'bad-date': 'El código contiene una fecha que no existe.',
    truncated: 'El código está incompleto.',
    'too-long': 'Un campo es demasiado largo. Puede que el escáner pierda el separador.',
    'bad-character': 'El código contiene un carácter que GS1 no admite.',
    'conflicting-ai': 'El código contiene dos valores distintos para un campo.',
    'unknown-ai': 'El código contiene un campo que GS1 no define.',
  },
  origins: { wedge: 'Escáner físico', camera: 'Cámara', keyboard: 'Teclado' },
  fields: {
    sscc: 'Palé (SSCC)',
    gtin: 'Producto (GTIN)',
    contentGtin: 'Contenido (GTIN)',
    lot: 'Lote',
    serial: 'Número de serie',
    expiry: 'Fecha de caducidad',
    bestBefore: 'Consumo preferente',
    count: 'Cantidad',
    netWeightKg: 'Peso neto (kg)',
    netWeightLb: 'Peso neto (lb)',
  },
  separator: {
    title: 'Separador alternativo',
    hint: 'Si el escáner no puede enviar el carácter GS, elige lo que envía en su lugar. GS funciona siempre.',
    none: 'Ninguno',
    tilde: 'Virgulilla ( ~ )',
    verticalBar: 'Barra vertical ( | )',
    use: 'Usar {{separator}} como separador',
  },
};
