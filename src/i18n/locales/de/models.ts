export const models = {
  'models.error.wifi': 'Verbinde dich mit einem WLAN, um das Modell zu laden',
  'models.error.metered':
    'Pausiert, weil dieses WLAN Datenkosten verursachen kann.',
  'models.error.connection':
    'Die Verbindung ist abgebrochen. Das bereits Geladene bleibt erhalten.',
  'models.error.server':
    'Der Server hat den Download abgelehnt (Fehler {statusCode}). Versuche es später erneut.',
  'models.error.response':
    'Das Netzwerk hat nicht das Modell geliefert. Falls dieses WLAN eine Anmeldeseite hat, melde dich an und versuche es erneut.',
  'models.error.checksum':
    'Die Modelldatei ist beschädigt. Versuche es erneut, um sie neu zu laden.',
  'models.welcome': 'Willkommen bei Sayleaf',
  'models.title': 'Modelle',
  'models.open': 'Modelle einrichten',
  'models.pair.light': 'Leicht',
  'models.pair.light.hint': 'Schneller, für jedes Gerät. {stt} und {llm}.',
  'models.pair.standard': 'Standard',
  'models.pair.standard.hint': 'Genauer, für neuere Geräte. {stt} und {llm}.',
  'models.progress': '{done} von {total}',
  'models.network.wifi': 'WLAN',
  'models.network.cellular': 'Mobilfunk',
  'models.network.none': 'Offline',
  'models.downloading.stt': 'Spracherkennung wird geladen …',
  'models.downloading.llm': 'Sprachmodell wird geladen …',
  'models.verifying': 'Prüfsumme wird geprüft …',
  'models.verified': 'Modelle geprüft. Sayleaf funktioniert jetzt offline.',
  'models.download': 'Herunterladen',
  'models.pause': 'Pause',
  'models.resume': 'Fortsetzen',
  'models.later': 'Jetzt aufnehmen, später laden',
  'models.metered.title': 'In diesem Netzwerk laden?',
  'models.metered.message':
    'Dieses WLAN ist ein Hotspot oder hat begrenztes Datenvolumen. Der Download kann Geld kosten.',
  'models.switch.title': 'Modelle wechseln?',
  'models.switch.message': 'Der unfertige Download wird verworfen.',
  'models.switch.confirm': 'Wechseln',
};
