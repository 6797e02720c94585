export const dictionary = {
  'dictionary.error.termEmpty': 'Gib einen Namen oder Begriff ein.',
  'dictionary.error.termTooLong':
    'Ein Begriff darf höchstens {limit} Zeichen haben.',
  'dictionary.error.duplicate':
    'Dieser Begriff steht schon in deinem Wörterbuch.',
  'dictionary.error.soundsLikeTooLong':
    'Ein Hinweis darf höchstens {limit} Zeichen haben.',
  'dictionary.error.full':
    'Das Wörterbuch fasst höchstens {limit} Begriffe. Lösche einen, um einen neuen hinzuzufügen.',
  'dictionary.error.termMissing': 'Diesen Begriff gibt es nicht mehr.',
  'readAloud.error.noVoice':
    'Für diese Sprache ({language}) ist keine Offline-Stimme installiert. Füge eine in den Einstellungen zur Sprachausgabe deines Geräts hinzu.',
  'readAloud.error.noText': 'Es gibt keinen Text zum Vorlesen.',
  'readAloud.notificationTitle': 'Text wird vorgelesen',
};
