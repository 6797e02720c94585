export const ask = {
  'ask.noMatch': 'Dazu habe ich in deinen Notizen nichts gefunden',
  'ask.quote': 'Diese Stelle in deinen Notizen passt am besten: „{passage}“',
  'ask.quoteMissing':
    'Die hier gezeigte Stelle ist nicht mehr in deinen Notizen.',
  'error.questionEmpty': 'Gib eine Frage ein.',
  'error.questionTooLong': 'Eine Frage darf höchstens {limit} Zeichen haben.',
  'error.searchTooLong': 'Eine Suche darf höchstens {limit} Zeichen haben.',
  'error.answerInProgress': 'Warte auf die laufende Antwort oder stoppe sie.',
  'error.conversationMissing': 'Diese Unterhaltung gibt es nicht mehr.',
};
