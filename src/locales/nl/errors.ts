import type { Translation } from '../translation';

export const errors: Translation['errors'] = {
  device:
    'De handheld kon dit niet doen en er is niets gewijzigd. Controleer of er opslagruimte vrij is en probeer het opnieuw.',
  network: 'Netwerkfout: de server is niet bereikbaar. Controleer de wifi en probeer het opnieuw.',
  timeout: 'Netwerkfout: de server antwoordde niet op tijd. Probeer het opnieuw.',
  notOurServer:
    'Netwerkfout: het antwoord kwam niet van een Dockbeam-server. Controleer het adres en of de wifi om aanmelding vraagt.',
  invalidAddress: 'Dit is geen serveradres. Een voorbeeld: dockbeam.example.com.',
  insecureAddress: 'Deze server heeft een adres met https:// nodig.',
  notAllowed: 'Dit kan niet meer: er is intussen iets gewijzigd.',
  documentBusy: 'Op deze handheld loopt al een boeking voor dat document. Wacht tot die klaar is.',
  wrongCredentials: 'E-mail of wachtwoord onjuist',
  wrongBadgeOrPin: 'Badge of pincode onjuist',
  sessionExpired: 'Je sessie is verlopen. Meld je opnieuw aan; je scans en wachtende boekingen blijven bewaard.',
  forbidden: 'Alleen een teamleider kan dit doen.',
  badgeLocked:
    'Deze badge is geblokkeerd na te veel foute pincodes. Gebruik je wachtwoord of vraag een teamleider om een nieuwe badge.',
  unknownDevice: 'Badges werken zodra iemand van je bedrijf zich hier met een wachtwoord heeft aangemeld.',
  wrongPassword: 'Het huidige wachtwoord is onjuist.',
  approverRefused: 'Dit zijn geen aanmeldgegevens van een teamleider.',
  emailTaken: 'Dit e-mailadres is al in gebruik.',
  lastSupervisor: 'Het bedrijf heeft minstens één actieve teamleider nodig.',
  noConnection: 'Het bedrijf is nog niet verbonden met Business Central.',
  otherConnection: 'Dit is gescand via een andere verbinding met Business Central en kan hier niet worden geboekt.',
  noGs1Prefix: 'Vul eerst het GS1-bedrijfsnummer in bij Configuratie.',
  ssccExhausted: 'Alle SSCC’s van dit GS1-bedrijfsnummer zijn gebruikt.',
  staleDocument: 'Het document is na het scannen in het ERP gewijzigd.',
  approvalRequired: 'Een teamleider moet deze deellevering goedkeuren.',
  tooManyRequests: 'Te veel pogingen. Wacht een paar minuten en probeer het opnieuw.',
  internal: 'Er ging iets mis op de server. Probeer het zo opnieuw.',
  unavailable: 'De server is bezet of start opnieuw op. Probeer het zo opnieuw.',
};
