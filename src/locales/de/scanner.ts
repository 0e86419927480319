import type { Translation } from '../translation';

export const scanner: Translation['scanner'] = {
  inputLabel: 'Scannereingabe',
  camera: {
    title: 'Kamerascanner',
    instruction: 'Auf einen Barcode richten',
    torch: 'Licht',
    blocked: 'Kamera gesperrt – Hardwarescanner nutzen oder in den Einstellungen erlauben',
    openSettings: 'Einstellungen öffnen',
    failed: 'Die Kamera startet nicht. Andere Apps schließen, die sie verwenden, oder einen Hardwarescanner nutzen.',
  },
  test: {
    title: 'Scannertest',
    instruction: 'Testbarcode scannen',
    waiting: 'Den Testbarcode scannen, um den Scanner zu prüfen, oder ein Etikett, um dessen Inhalt zu sehen.',
    barcode: 'Testbarcode',
    hint: 'Für einen eingebauten Scanner: ausdrucken oder diese Seite auf einem anderen Gerät öffnen.',
    print: 'Drucken',
    received: 'Empfangen',
    origin: 'Gelesen mit',
    format: 'Format',
    plainCode: 'Einfacher Code, kein GS1',
    passed: 'Der Scanner ist richtig eingerichtet.',
    otherBarcode: 'Der Barcode wurde gelesen. Für eine vollständige Prüfung den Testbarcode scannen.',
    possiblyLostSeparator:
      'Die Charge enthält ein Datum, vielleicht fehlt ein Trennzeichen. Zur Prüfung den Testbarcode scannen.',
  },
  problems: {
    lostSeparator:
      'Das Trennzeichen fehlt, daher hängt das Datum an der Charge. Den Scanner GS oder ersatzweise ~ senden lassen.',
    wrongSeparator:
      'Statt des Trennzeichens kommen andere Zeichen an. Den Scanner GS oder ersatzweise ~ senden lassen.',
    standInNotSet: 'Der Scanner sendet {{separator}} als Trennzeichen. Das ist hier noch nicht eingestellt.',
    keyboardLayout: 'Das Tastaturlayout verändert Zeichen. Scanner und Gerät auf dasselbe Layout einstellen.',
    capsLock: 'Groß- und Kleinschreibung stimmen nicht. Feststelltaste und die Umwandlung im Scanner ausschalten.',
    missingCharacters: 'Es fehlen Zeichen. Am Scanner eine kurze Pause zwischen den Zeichen einstellen.',
    extraCharacters: 'Der Scanner fügt Zeichen hinzu. Sein Präfix und Suffix entfernen und nur Enter behalten.',
    noPrefix:
      'Am Scanner die AIM-Code-ID einschalten. Sonst wird ein Barcode falsch gelesen, der mit Charge oder Datum beginnt.',
  },
  refusals: {
    'check-digit': 'Die Prüfziffer des Barcodes ist falsch.',
    'bad-date': 'Der Barcode enthält ein ungültiges Datum.',
    truncated: 'Der Barcode ist unvollständig.',
    'too-long': 'Ein Feld ist zu lang. Vielleicht verliert der Scanner das Trennzeichen.',
    'bad-character': 'Der Barcode enthält ein Zeichen, das GS1 nicht erlaubt.',
    'conflicting-ai': 'Der Barcode enthält zwei verschiedene Werte für ein Feld.',
    'unknown-ai': 'Der Barcode enthält ein Feld, das GS1 nicht kennt.',
  },
  origins: { wedge: 'Hardwarescanner', camera: 'Kamera', keyboard: 'Tastatur' },
  fields: {
    sscc: 'Palette (SSCC)',
    gtin: 'Artikel (GTIN)',
    contentGtin: 'Inhalt (GTIN)',
    lot: 'Charge',
    serial: 'Seriennummer',
    expiry: 'Ablaufdatum',
    bestBefore: 'Mindestens haltbar bis',
    count: 'Anzahl',
    netWeightKg: 'Nettogewicht (kg)',
    netWeightLb: 'Nettogewicht (lb)',
  },
  separator: {
    title: 'Ersatz-Trennzeichen',
    hint: 'Für Scanner, die kein GS-Zeichen senden können: wählen, was sie stattdessen senden. GS selbst funktioniert immer.',
    none: 'Keines',
    tilde: 'Tilde ( ~ )',
    verticalBar: 'Senkrechtstrich ( | )',
    use: '{{separator}} als Trennzeichen nutzen',
  },
};
