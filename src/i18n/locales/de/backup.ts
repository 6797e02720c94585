export const backup = {
  'export.heading.transcript': 'Transkript',
  'export.heading.marks': 'Markierungen',
  'export.error.noTranscript':
    'Untertitel brauchen ein Transkript, und diese Notiz hat keines.',
  'backup.error.busy':
    'Warte, bis die laufende Sicherung oder Wiederherstellung fertig ist.',
  'backup.error.passphraseEmpty': 'Gib eine Passphrase ein.',
  'backup.error.passphraseTooLong':
    'Diese Passphrase ist zu lang. Erlaubt sind {limit} Zeichen, mit Umlauten und Symbolen weniger.',
  'backup.error.wrongPassphrase': 'Diese Passphrase passt nicht zur Sicherung.',
  'backup.error.damaged':
    'Diese Sicherung ist beschädigt oder unvollständig. Es wurde nichts geändert.',
  'backup.error.foreign': 'Diese Datei ist keine Sayleaf-Sicherung.',
  'backup.error.newerVersion':
    'Diese Sicherung stammt aus einer neueren Version von Sayleaf. Aktualisiere die App, um sie wiederherzustellen.',
  'backup.error.unsafePath':
    'Diese Datei enthält Pfade, die aus der Sicherung herausführen. Es wurde nichts geändert.',
  'backup.error.writeFailed':
    'Die Sicherung konnte nicht vollständig geschrieben werden. Versuche es erneut.',
  'backup.error.noFileSelected': 'Wähle zuerst eine Sicherungsdatei aus.',
};
