import type { Translation } from '../translation';

export const scanner: Translation['scanner'] = {
  inputLabel: 'Scannerinvoer',
  camera: {
    title: 'Camerascanner',
    instruction: 'Richt op een barcode',
    torch: 'Lamp',
    blocked: 'Camera geblokkeerd – gebruik de hardwarescanner of geef toegang in de instellingen',
    openSettings: 'Instellingen openen',
    failed: 'De camera start niet. Sluit andere apps die hem gebruiken, of gebruik een hardwarescanner.',
  },
  test: {
    title: 'Scannertest',
    instruction: 'Scan de testbarcode',
    waiting: 'Scan de testbarcode om deze scanner te controleren, of een etiket om de inhoud te zien.',
    barcode: 'Testbarcode',
    hint: 'Voor een ingebouwde scanner: print de code of open dit scherm op een andere handheld.',
    print: 'Printen',
    received: 'Ontvangen',
    origin: 'Gelezen met',
    passed: 'De scanner is goed ingesteld.',
    otherBarcode: 'De barcode is gelezen. Scan de testbarcode voor een volledige controle.',
    possiblyLostSeparator:
      'Het lot bevat een datum, dus mogelijk ontbreekt een scheidingsteken. Scan de testbarcode om dat na te gaan.',
  },
  problems: {
    lostSeparator:
      'Het scheidingsteken ontbreekt, dus de datum plakt aan het lot. Laat de scanner GS sturen, of anders ~.',
    wrongSeparator: 'Het scheidingsteken komt aan als andere tekens. Laat de scanner GS sturen, of anders ~.',
    standInNotSet: 'De scanner stuurt {{separator}} als scheidingsteken. Dat is hier nog niet ingesteld.',
    keyboardLayout: 'De toetsenbordindeling verandert tekens. Stel de scanner en dit apparaat in op dezelfde indeling.',
    capsLock: 'Hoofdletters en kleine letters kloppen niet. Zet Caps Lock en de omzetting in de scanner uit.',
    missingCharacters: 'Er ontbreken tekens. Stel op de scanner een korte pauze tussen tekens in.',
    extraCharacters: 'De scanner voegt tekens toe. Verwijder zijn prefix en suffix en houd alleen Enter.',
    noPrefix:
      'Zet de AIM-code-ID van de scanner aan. Anders wordt een barcode die met een lot of datum begint verkeerd gelezen.',
  },
  refusals: {
    'check-digit': 'Het controlecijfer van de barcode is onjuist.',
    'bad-date': 'De barcode bevat een datum die niet bestaat.',
    truncated: 'De barcode is onvolledig.',
    'too-long': 'Een veld is te lang. Mogelijk laat de scanner het scheidingsteken weg.',
    'bad-character': 'De barcode bevat een teken dat GS1 niet toestaat.',
    'conflicting-ai': 'De barcode bevat twee verschillende waarden voor één veld.',
    'unknown-ai': 'De barcode bevat een veld dat GS1 niet kent.',
  },
  origins: { wedge: 'Hardwarescanner', camera: 'Camera', keyboard: 'Toetsenbord' },
  fields: {
    sscc: 'Pallet (SSCC)',
    gtin: 'Artikel (GTIN)',
    contentGtin: 'Inhoud (GTIN)',
    lot: 'Lot',
    serial: 'Serienummer',
    expiry: 'Vervaldatum',
    bestBefore: 'Ten minste houdbaar tot',
    count: 'Aantal',
    netWeightKg: 'Nettogewicht (kg)',
    netWeightLb: 'Nettogewicht (lb)',
  },
  separator: {
    title: 'Ander scheidingsteken',
    hint: 'Voor een scanner die het GS-teken niet kan sturen: kies wat hij in plaats daarvan stuurt. GS zelf werkt altijd.',
    none: 'Geen',
    tilde: 'Tilde ( ~ )',
    verticalBar: 'Verticale streep ( | )',
    use: 'Gebruik {{separator}} als scheidingsteken',
  },
};
