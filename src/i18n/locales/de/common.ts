export const common = {
  'error.unexpected':
    'Etwas ist schiefgelaufen. Versuche es erneut. ({detail})',
  'error.modelMissing':
    'Das Modell ist noch nicht auf diesem Gerät. Lade es zuerst herunter.',
  'error.noteMissing': 'Diese Notiz gibt es nicht mehr.',
  'error.titleEmpty': 'Gib einen Titel ein.',
  'error.titleTooLong': 'Ein Titel darf höchstens {limit} Zeichen haben.',
  'error.storageFull':
    'Der Speicher reicht nicht. Gib {size} frei und versuche es erneut.',
  'error.invalidSetting': 'Dieser Wert ist für {name} nicht erlaubt.',
  'error.recordingInProgress': 'Beende zuerst die Aufnahme.',
  'error.audioRemoved': 'Die Aufnahme dieser Notiz wurde entfernt.',
  'unit.kilobytes': '{value} KB',
  'unit.megabytes': '{value} MB',
  'unit.gigabytes': '{value} GB',
  'unit.seconds': '{seconds} Sek.',
  'unit.minutes': '{minutes} Min.',
  'unit.hours': '{hours} Std. {minutes} Min.',
  'error.databaseNewer':
    'Deine Notizen stammen aus einer neueren Version von Sayleaf. Aktualisiere die App, um sie zu öffnen.',
  'background.download': 'Modelle werden geladen',
  'background.processing': 'Notizen werden verarbeitet',
};
