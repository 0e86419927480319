import type { Translation } from '../translation';

export const errors: Translation['errors'] = {
  device:
    'Das Gerät konnte das nicht ausführen. Es wurde nichts geändert. Freien Speicher prüfen und erneut versuchen.',
  network: 'Netzwerkfehler: Der Server ist nicht erreichbar. WLAN prüfen und erneut versuchen.',
  timeout: 'Netzwerkfehler: Der Server hat nicht rechtzeitig geantwortet. Bitte erneut versuchen.',
  notOurServer:
    'Netzwerkfehler: Die Antwort kam nicht von einem Dockbeam-Server. Prüfen, ob die Adresse stimmt und ob das WLAN eine Anmeldung verlangt.',
  invalidAddress: 'Das ist keine Serveradresse. Ein Beispiel: dockbeam.example.com.',
  insecureAddress: 'Dieser Server braucht eine Adresse mit https://.',
  notAllowed: 'Das ist nicht mehr möglich: Der Stand hat sich inzwischen geändert.',
  documentBusy: 'Auf diesem Gerät läuft schon eine Buchung für den Beleg. Bitte warten, bis sie fertig ist.',
  wrongCredentials: 'E-Mail oder Passwort falsch',
  wrongBadgeOrPin: 'Ausweis oder PIN falsch',
  sessionExpired: 'Die Sitzung ist abgelaufen. Bitte neu anmelden; Scans und wartende Buchungen bleiben erhalten.',
  forbidden: 'Das darf nur die Lagerleitung.',
  badgeLocked:
    'Dieser Ausweis ist nach zu vielen falschen PINs gesperrt. Passwort verwenden oder die Lagerleitung um einen neuen Ausweis bitten.',
  unknownDevice: 'Ausweise funktionieren, sobald sich hier jemand aus Ihrer Firma mit Passwort angemeldet hat.',
  wrongPassword: 'Das aktuelle Passwort ist falsch.',
  approverRefused: 'Das sind keine Zugangsdaten der Lagerleitung.',
  emailTaken: 'Diese E-Mail-Adresse wird schon verwendet.',
  lastSupervisor: 'Mindestens eine aktive Person muss die Rolle „Leitung“ haben.',
  companyChanged: 'Jemand anderes hat die Einrichtung inzwischen geändert. Werte prüfen und erneut speichern.',
  noConnection: 'Die Firma ist noch nicht mit Business Central verbunden.',
  otherConnection:
    'Das wurde mit einer anderen Verbindung zu Business Central gescannt und kann hier nicht gebucht werden.',
  noGs1Prefix: 'Zuerst die GS1-Basisnummer unter „Einrichtung“ eintragen.',
  ssccExhausted: 'Alle SSCC dieser GS1-Basisnummer sind vergeben.',
  staleDocument: 'Der Beleg wurde nach dem Scannen im ERP geändert.',
  approvalRequired: 'Die Lagerleitung muss diese Teillieferung freigeben.',
  tooManyRequests: 'Zu viele Versuche. Einige Minuten warten und erneut versuchen.',
  internal: 'Auf dem Server ist ein Fehler aufgetreten. Bitte gleich erneut versuchen.',
  unavailable: 'Der Server ist ausgelastet oder startet neu. Bitte gleich erneut versuchen.',
  tooLarge: 'Das ist zu groß zum Senden. Den Beleg in Teilen buchen.',
  keyReused: 'Diese Buchung wurde schon mit anderen Einträgen gesendet.',
  postingVoided: 'Diese Buchung wurde geändert oder verworfen und kann nicht gebucht werden.',
  noLocation: 'Kein gültiger Lagerort. ({{message}})',
  ruleBroken: 'Die Buchung verstößt gegen eine Regel. ({{message}})',
  palletTaken: 'Eine Palette ist schon gebucht. ({{message}})',
  erpUnavailable: 'Das ERP ist nicht verfügbar. ({{message}})',
};
