export const setup = {
  title: 'Connection Setup',
  firstRun: 'Connect {{company}} to Business Central to start work.',
  saved: 'Saved for every handheld',
  groups: {
    connection: 'Business Central',
    steps: 'What to scan',
    tolerances: 'Tolerances',
    outbound: 'Picking and shipping',
    pallets: 'Pallets',
  },
  tenant: {
    label: 'Tenant',
    placeholder: 'Tenant ID or domain',
    invalid: 'Enter the Microsoft Entra tenant ID, or a domain such as company.onmicrosoft.com.',
  },
  environment: {
    label: 'Environment',
    placeholder: 'Such as Production',
    invalid: 'Enter the environment’s name, such as Production: a letter, then letters, digits, - or _.',
  },
  company: {
    title: 'Company',
    nameUnavailable: 'Saved; the name could not be loaded',
    none: 'Pick from the list',
    invalid: 'Pick the company.',
    empty: 'This environment has no companies. Create one in Business Central first.',
  },
  location: {
    title: 'Default location',
    none: 'No default',
    noneDescription: 'Each user picks a location',
    unsupported: 'Cannot post: {{flows}}',
  },
  test: { action: 'Test connection', connected: 'Connected' },
  confirm: {
    findingsTitle: 'Save with problems?',
    findingsMessage: 'The connection test failed. Loading or posting documents can fail until this is fixed.',
    saveAnyway: 'Save anyway',
    switchTitle: 'Change the connection?',
    switchMessage:
      'Every handheld moves to the new connection. Work scanned under the present one is kept, and is never posted to the new one.',
    switch: 'Change connection',
  },
  switches: {
    requireBin: { title: 'Require bin scan', description: 'At locations that have bins' },
    requireLot: { title: 'Require lot', description: 'Also for items that the ERP does not track' },
    requireExpiry: { title: 'Require expiry date', description: 'Also for items that the ERP does not track' },
    perUnitScan: { title: 'Scan every unit', description: 'Each scan adds 1; no typed quantities' },
    anyLineOrder: { title: 'Lines in any order', description: 'Scanning another line’s item goes to that line' },
    allowOtherBin: { title: 'Take from another bin', description: 'Any bin that holds the item is accepted' },
    binScanAcceptsQty: {
      title: 'Next bin confirms a pick',
      description: 'Scanning the next bin accepts the suggested quantity',
    },
    palletOptional: { title: 'Pallet is optional', description: 'Ship and Output without one, for parcels' },
  },
  tolerance: {
    label: 'Percent',
    value: '{{value}}%',
    invalid: 'Enter a number from {{min}} to {{max}}.',
    overReceiptPct: {
      title: 'Over-receipt tolerance',
      message:
        'How much more than ordered may be received. Business Central needs an over-receipt code that allows it.',
    },
    productionTolerancePct: {
      title: 'Production tolerance',
      message: 'How far consumption and output may go beyond the production order’s quantity.',
    },
  },
  earliestExpiryFirst: {
    title: 'Earliest expiry first',
    off: { label: 'Off', description: 'Any available lot is accepted' },
    warn: { label: 'Warn', description: 'Says so when another lot expires sooner' },
    enforce: { label: 'Enforce', description: 'Refuses a lot when another expires sooner' },
  },
  gs1Prefix: {
    title: 'GS1 company prefix',
    label: 'Prefix',
    none: 'Not set: Output cannot issue SSCCs',
    message: 'Output numbers new pallets from the prefix on your GS1 licence. Leave it empty to issue none.',
    invalid: 'A GS1 company prefix has 4 to 12 digits.',
  },
  findings: {
    unreachable: {
      cause: 'Business Central did not answer properly. {{detail}}',
      resolution: 'Check the server’s internet access and Microsoft’s service health, then try again.',
    },
    unknownTenant: {
      cause: 'Microsoft knows no tenant “{{detail}}”.',
      resolution: 'Copy the tenant ID from the overview in the Microsoft Entra admin center.',
    },
    wrongSecret: {
      cause: 'Microsoft refused the server’s client secret.',
      resolution: 'Give the server the secret’s value, not its ID, and restart it.',
    },
    expiredSecret: {
      cause: 'The server’s client secret has expired.',
      resolution: 'Create a new one in the app registration, give it to the server and restart it.',
    },
    noConsent: {
      cause: 'This tenant has not given Dockbeam access.',
      resolution:
        'Grant admin consent to API.ReadWrite.All, and enable the client ID on the Microsoft Entra Applications page in Business Central.',
    },
    unknownEnvironment: {
      cause: 'This tenant has no environment “{{detail}}”.',
      resolution: 'Copy its name from the Business Central admin center.',
    },
    unknownCompany: { cause: 'This environment has no such company.', resolution: 'Pick the company from the list.' },
    extensionMissing: {
      cause: 'The Dockbeam extension is not installed in this environment.',
      resolution: 'Upload it in the Business Central admin center.',
    },
    extensionTooOld: {
      cause: 'The Dockbeam extension ({{detail}}) is too old for this server.',
      resolution: 'Upload the one that came with the server.',
    },
    missingPermission: {
      cause: 'Dockbeam lacks a permission in Business Central ({{detail}}).',
      resolution: 'Assign its permission sets on the Microsoft Entra Applications page.',
    },
    unknownLocation: {
      cause: 'This company has no location “{{detail}}”.',
      resolution: 'Pick the default location from the list.',
    },
    unsupportedLocation: {
      cause: 'Location {{detail}} uses inventory put-aways or inventory picks, which Dockbeam cannot post.',
      resolution: 'On its location card, switch them off or use warehouse documents instead.',
    },
    postingPolicy: {
      cause: 'Business Central would hide warehouse posting errors.',
      resolution:
        'In Warehouse Setup, set the receipt and shipment posting policies to “Stop and show the first posting error”.',
    },
    noOverReceiptCode: {
      cause: 'Business Central has no over-receipt code for a tolerance of {{detail}}%.',
      resolution: 'Add one that needs no approval, or set the tolerance to 0.',
    },
  },
  addHandheld: {
    title: 'Add a handheld',
    code: 'Set-up code for {{host}}',
    steps: {
      open: 'Open Dockbeam on the new handheld.',
      scan: 'Scan this code, or type the address under it.',
      signIn: 'Confirm the server, then sign in with a password.',
    },
    noSecret: 'The code holds only the server’s address.',
  },
};
