import type { Translation } from '../translation';

export const setup: Translation['setup'] = {
  title: 'Einrichtung',
  firstRun: 'Verbinden Sie {{company}} mit Business Central, um zu beginnen.',
  saved: 'Für alle Geräte gespeichert',
  groups: {
    connection: 'Business Central',
    steps: 'Was gescannt wird',
    tolerances: 'Toleranzen',
    outbound: 'Kommissionierung und Versand',
    pallets: 'Paletten',
  },
  tenant: {
    label: 'Tenant',
    placeholder: 'Tenant-ID oder Domäne',
    invalid: 'Die Tenant-ID aus Microsoft Entra oder eine Domäne wie firma.onmicrosoft.com eingeben.',
  },
  environment: {
    label: 'Umgebung',
    placeholder: 'Zum Beispiel Production',
    invalid: 'Den Namen der Umgebung eingeben, etwa Production: ein Buchstabe, dann Buchstaben, Ziffern, - oder _.',
  },
  company: {
    title: 'Mandant',
    nameUnavailable: 'Gespeichert; der Name wurde nicht geladen',
    none: 'Aus der Liste wählen',
    invalid: 'Den Mandanten wählen.',
    empty: 'Diese Umgebung hat keine Mandanten. Zuerst einen in Business Central anlegen.',
  },
  location: {
    title: 'Standard-Lagerort',
    none: 'Kein Standard',
    noneDescription: 'Jede Person wählt einen Lagerort',
    unsupported: 'Nicht buchbar: {{flows}}',
  },
  test: { action: 'Verbindung testen', connected: 'Verbunden' },
  confirm: {
    findingsTitle: 'Trotz Problemen speichern?',
    findingsMessage:
      'Der Verbindungstest ist fehlgeschlagen. Bis das behoben ist, kann das Laden oder Buchen von Belegen scheitern.',
    saveAnyway: 'Trotzdem speichern',
    switchTitle: 'Verbindung ändern?',
    switchMessage:
      'Alle Geräte wechseln zur neuen Verbindung. Was mit der bisherigen gescannt wurde, bleibt erhalten und wird nie in die neue gebucht.',
    switch: 'Verbindung ändern',
  },
  switches: {
    requireBin: { title: 'Lagerplatz scannen', description: 'An Lagerorten mit Lagerplätzen' },
    requireLot: { title: 'Charge verlangen', description: 'Auch für Artikel ohne Artikelverfolgung' },
    requireExpiry: { title: 'Ablaufdatum (MHD) verlangen', description: 'Auch für Artikel ohne Artikelverfolgung' },
    perUnitScan: { title: 'Einzeln scannen', description: 'Jeder Scan zählt 1; keine Mengeneingabe' },
    anyLineOrder: { title: 'Freie Reihenfolge', description: 'Ein Artikelscan springt zur passenden Zeile' },
    allowOtherBin: { title: 'Von anderem Platz entnehmen', description: 'Jeder Platz mit dem Artikel ist erlaubt' },
    binScanAcceptsQty: {
      title: 'Nächster Platz bestätigt',
      description: 'Der Scan des nächsten Platzes übernimmt die vorgeschlagene Menge',
    },
    palletOptional: { title: 'Palette ist optional', description: 'Versand und Istmeldung ohne Palette, für Pakete' },
  },
  tolerance: {
    label: 'Prozent',
    value: '{{value}}\u00a0%',
    invalid: 'Eine Zahl von {{min}} bis {{max}} eingeben.',
    overReceiptPct: {
      title: 'Toleranz für Überlieferung',
      message:
        'Wie viel mehr als bestellt angenommen werden darf. Business Central braucht einen Eingangsüberschuss-Code, der das erlaubt.',
    },
    productionTolerancePct: {
      title: 'Toleranz für Fertigung',
      message: 'Wie weit Verbrauch und Istmeldung die Menge des Fertigungsauftrags überschreiten dürfen.',
    },
  },
  earliestExpiryFirst: {
    title: 'Frühestes MHD zuerst',
    off: { label: 'Aus', description: 'Jede verfügbare Charge ist erlaubt' },
    warn: { label: 'Warnen', description: 'Meldet, wenn eine andere Charge früher abläuft' },
    enforce: { label: 'Erzwingen', description: 'Lehnt eine Charge ab, wenn eine andere früher abläuft' },
  },
  gs1Prefix: {
    title: 'GS1-Basisnummer',
    label: 'Basisnummer',
    none: 'Fehlt: Die Istmeldung vergibt keine SSCC',
    message:
      'Die Istmeldung nummeriert neue Paletten mit der Basisnummer Ihrer GS1-Lizenz. Leer lassen, um keine Nummern zu vergeben.',
    invalid: 'Eine GS1-Basisnummer hat 4 bis 12 Ziffern.',
  },
  findings: {
    unreachable: {
      cause: 'Business Central hat nicht richtig geantwortet. {{detail}}',
      resolution: 'Den Internetzugang des Servers und den Dienststatus von Microsoft prüfen, dann erneut versuchen.',
    },
    unknownTenant: {
      cause: 'Microsoft kennt keinen Tenant „{{detail}}“.',
      resolution: 'Die Tenant-ID (Mandanten-ID) aus der Übersicht im Microsoft Entra Admin Center kopieren.',
    },
    wrongSecret: {
      cause: 'Microsoft hat den geheimen Clientschlüssel des Servers abgelehnt.',
      resolution: 'Auf dem Server den Wert des Schlüssels eintragen, nicht seine ID, und den Server neu starten.',
    },
    expiredSecret: {
      cause: 'Der geheime Clientschlüssel des Servers ist abgelaufen.',
      resolution:
        'In der App-Registrierung einen neuen erstellen, auf dem Server eintragen und den Server neu starten.',
    },
    noConsent: {
      cause: 'Dieser Tenant hat Dockbeam keinen Zugriff gewährt.',
      resolution:
        'Die Administratorzustimmung für API.ReadWrite.All erteilen und die Client-ID in Business Central auf der Seite „Microsoft Entra-Anwendungen“ aktivieren.',
    },
    unknownEnvironment: {
      cause: 'Dieser Tenant hat keine Umgebung „{{detail}}“.',
      resolution: 'Den Namen aus dem Business Central Admin Center kopieren.',
    },
    unknownCompany: {
      cause: 'Diesen Mandanten gibt es in der Umgebung nicht.',
      resolution: 'Den Mandanten aus der Liste wählen.',
    },
    extensionMissing: {
      cause: 'Die Dockbeam-Erweiterung ist in dieser Umgebung nicht installiert.',
      resolution: 'Die Erweiterung im Business Central Admin Center hochladen.',
    },
    extensionTooOld: {
      cause: 'Die Dockbeam-Erweiterung ({{detail}}) ist zu alt für diesen Server.',
      resolution: 'Die mit dem Server gelieferte Version hochladen.',
    },
    missingPermission: {
      cause: 'Dockbeam fehlt eine Berechtigung in Business Central ({{detail}}).',
      resolution: 'Die Berechtigungssätze auf der Seite „Microsoft Entra-Anwendungen“ zuweisen.',
    },
    unknownLocation: {
      cause: 'Dieser Mandant hat keinen Lagerort „{{detail}}“.',
      resolution: 'Den Standard-Lagerort aus der Liste wählen.',
    },
    unsupportedLocation: {
      cause:
        'Lagerort {{detail}} nutzt Lagereinlagerungen oder Lagerkommissionierungen, die Dockbeam nicht buchen kann.',
      resolution: 'Diese auf der Lagerortkarte ausschalten oder stattdessen Logistikbelege verwenden.',
    },
    postingPolicy: {
      cause: 'Business Central würde Buchungsfehler der Logistik verbergen.',
      resolution:
        'In der Logistikeinrichtung für Wareneingang und Warenausgang die Buchungsmethode wählen, die beim ersten Buchungsfehler anhält und ihn anzeigt.',
    },
    noOverReceiptCode: {
      cause: 'Business Central hat keinen Eingangsüberschuss-Code für eine Toleranz von {{detail}}\u00a0%.',
      resolution: 'Einen Code ohne Genehmigungspflicht anlegen oder die Toleranz auf 0 setzen.',
    },
  },
  addHandheld: {
    title: 'Gerät hinzufügen',
    code: 'Setup-Code für {{host}}',
    steps: {
      open: 'Dockbeam auf dem neuen Gerät öffnen.',
      scan: 'Diesen Code scannen oder die Adresse darunter eingeben.',
      signIn: 'Den Server bestätigen und mit Passwort anmelden.',
    },
    noSecret: 'Der Code enthält nur die Serveradresse.',
  },
};
