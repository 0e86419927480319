import type { Translation } from '../translation';

export const setup: Translation['setup'] = {
  title: 'Configuratie',
  firstRun: 'Verbind {{company}} met Business Central om te beginnen.',
  saved: 'Opgeslagen voor alle handhelds',
  groups: {
    connection: 'Business Central',
    steps: 'Wat je scant',
    tolerances: 'Toleranties',
    outbound: 'Picken en verzenden',
    pallets: 'Pallets',
  },
  tenant: {
    label: 'Tenant',
    placeholder: 'Tenant-id of domein',
    invalid: 'Voer de tenant-id van Microsoft Entra in, of een domein zoals bedrijf.onmicrosoft.com.',
  },
  environment: {
    label: 'Omgeving',
    placeholder: 'Bijvoorbeeld Production',
    invalid: 'Voer de naam van de omgeving in, zoals Production: een letter, daarna letters, cijfers, - of _.',
  },
  company: {
    title: 'Bedrijf',
    nameUnavailable: 'Opgeslagen; de naam is niet geladen',
    none: 'Kies uit de lijst',
    invalid: 'Kies het bedrijf.',
    empty: 'Deze omgeving heeft geen bedrijven. Maak er eerst een in Business Central.',
  },
  location: {
    title: 'Vaste vestiging',
    none: 'Geen standaard',
    noneDescription: 'Elke gebruiker kiest een vestiging',
    unsupported: 'Kan niet boeken: {{flows}}',
  },
  test: { action: 'Verbinding testen', connected: 'Verbonden' },
  confirm: {
    findingsTitle: 'Opslaan met problemen?',
    findingsMessage:
      'De verbindingstest is mislukt. Tot dit is opgelost, kan het laden of boeken van documenten mislukken.',
    saveAnyway: 'Toch opslaan',
    switchTitle: 'Verbinding wijzigen?',
    switchMessage:
      'Alle handhelds gaan over op de nieuwe verbinding. Wat via de huidige is gescand, blijft bewaard en wordt nooit in de nieuwe geboekt.',
    switch: 'Verbinding wijzigen',
  },
  switches: {
    requireBin: { title: 'Locatie verplicht', description: 'Op vestigingen met opslaglocaties' },
    requireLot: { title: 'Lot verplicht', description: 'Ook voor artikelen zonder artikeltracering' },
    requireExpiry: { title: 'Vervaldatum (THT) verplicht', description: 'Ook voor artikelen zonder artikeltracering' },
    perUnitScan: { title: 'Elk stuk scannen', description: 'Elke scan telt 1; geen aantallen typen' },
    anyLineOrder: { title: 'Vrije volgorde', description: 'Een artikelscan springt naar de juiste regel' },
    allowOtherBin: { title: 'Van andere locatie pakken', description: 'Elke locatie met het artikel is toegestaan' },
    binScanAcceptsQty: {
      title: 'Volgende locatie bevestigt',
      description: 'De volgende locatie scannen accepteert het voorgestelde aantal',
    },
    palletOptional: { title: 'Pallet is optioneel', description: 'Verzending en Output zonder pallet, voor pakketten' },
  },
  tolerance: {
    label: 'Percentage',
    value: '{{value}}%',
    invalid: 'Voer een getal van {{min}} tot en met {{max}} in.',
    overReceiptPct: {
      title: 'Tolerantie voor meerontvangst',
      message:
        'Hoeveel meer dan besteld mag worden ontvangen. Business Central heeft een meerontvangstcode nodig die dat toestaat.',
    },
    productionTolerancePct: {
      title: 'Tolerantie voor productie',
      message: 'Hoeveel verbruik en output boven het aantal van de productieorder mogen uitkomen.',
    },
  },
  earliestExpiryFirst: {
    title: 'Kortste THT eerst',
    off: { label: 'Uit', description: 'Elk beschikbaar lot is toegestaan' },
    warn: { label: 'Waarschuwen', description: 'Meldt het als een ander lot eerder verloopt' },
    enforce: { label: 'Afdwingen', description: 'Weigert een lot als een ander eerder verloopt' },
  },
  gs1Prefix: {
    title: 'GS1-bedrijfsnummer',
    label: 'Bedrijfsnummer',
    none: 'Niet ingesteld: Output geeft geen SSCC’s uit',
    message:
      'Output nummert nieuwe pallets met het bedrijfsnummer van je GS1-licentie. Laat het leeg om geen nummers uit te geven.',
    invalid: 'Een GS1-bedrijfsnummer heeft 4 tot 12 cijfers.',
  },
  findings: {
    unreachable: {
      cause: 'Business Central gaf geen goed antwoord. {{detail}}',
      resolution:
        'Controleer de internettoegang van de server en de servicestatus van Microsoft, en probeer het opnieuw.',
    },
    unknownTenant: {
      cause: 'Microsoft kent geen tenant ‘{{detail}}’.',
      resolution: 'Kopieer de tenant-id uit het overzicht in het Microsoft Entra-beheercentrum.',
    },
    wrongSecret: {
      cause: 'Microsoft heeft het clientgeheim van de server geweigerd.',
      resolution: 'Geef de server de waarde van het geheim, niet de id, en start hem opnieuw.',
    },
    expiredSecret: {
      cause: 'Het clientgeheim van de server is verlopen.',
      resolution: 'Maak een nieuw geheim in de app-registratie, geef het aan de server en start hem opnieuw.',
    },
    noConsent: {
      cause: 'Deze tenant heeft Dockbeam geen toegang gegeven.',
      resolution:
        'Verleen beheerderstoestemming voor API.ReadWrite.All en schakel de client-id in op de pagina Microsoft Entra-toepassingen in Business Central.',
    },
    unknownEnvironment: {
      cause: 'Deze tenant heeft geen omgeving ‘{{detail}}’.',
      resolution: 'Kopieer de naam uit het Business Central-beheercentrum.',
    },
    unknownCompany: {
      cause: 'Dit bedrijf bestaat niet in deze omgeving.',
      resolution: 'Kies het bedrijf uit de lijst.',
    },
    extensionMissing: {
      cause: 'De Dockbeam-extensie is niet geïnstalleerd in deze omgeving.',
      resolution: 'Upload de extensie in het Business Central-beheercentrum.',
    },
    extensionTooOld: {
      cause: 'De Dockbeam-extensie ({{detail}}) is te oud voor deze server.',
      resolution: 'Upload de versie die bij de server is geleverd.',
    },
    missingPermission: {
      cause: 'Dockbeam mist een machtiging in Business Central ({{detail}}).',
      resolution: 'Wijs de machtigingensets toe op de pagina Microsoft Entra-toepassingen.',
    },
    unknownLocation: {
      cause: 'Dit bedrijf heeft geen vestiging ‘{{detail}}’.',
      resolution: 'Kies de vaste vestiging uit de lijst.',
    },
    unsupportedLocation: {
      cause: 'Vestiging {{detail}} gebruikt voorraadopslag of voorraadpicks, die Dockbeam niet kan boeken.',
      resolution: 'Zet ze uit op de vestigingskaart, of gebruik in plaats daarvan magazijndocumenten.',
    },
    postingPolicy: {
      cause: 'Business Central zou fouten bij magazijnboekingen verbergen.',
      resolution:
        'Kies in Magazijninstellingen voor ontvangsten en verzendingen het boekingsbeleid dat stopt en de eerste boekingsfout toont.',
    },
    noOverReceiptCode: {
      cause: 'Business Central heeft geen meerontvangstcode voor een tolerantie van {{detail}}%.',
      resolution: 'Voeg er een toe waarvoor geen goedkeuring nodig is, of zet de tolerantie op 0.',
    },
  },
  addHandheld: {
    title: 'Handheld toevoegen',
    code: 'Koppelcode voor {{host}}',
    steps: {
      open: 'Open Dockbeam op de nieuwe handheld.',
      scan: 'Scan deze code of typ het adres dat eronder staat.',
      signIn: 'Bevestig de server en meld je aan met een wachtwoord.',
    },
    noSecret: 'De code bevat alleen het adres van de server.',
  },
};
