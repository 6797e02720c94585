export const outputs = {
  'output.kind.keyPoints': 'Kernpunkte',
  'output.kind.actionItems': 'Aufgaben',
  'output.kind.summaryShort': 'Kurzfassung',
  'output.kind.summaryLong': 'Zusammenfassung',
  'output.kind.formal': 'Formell',
  'output.kind.polished': 'Bereinigt',
  'output.kind.title': 'Titel',
  'output.noActionItems': 'Keine Aufgaben',
  'error.outputNotTranscribed': 'Diese Notiz ist noch nicht transkribiert.',
  'error.outputNoSpeech': 'In dieser Notiz wird nicht gesprochen.',
  'error.outputUnusable':
    'Das Modell hat nichts geschrieben, was zu dieser Notiz passt. Versuche es erneut.',
  'error.outputFailed':
    'Der Text konnte nicht erstellt werden. Versuche es erneut. ({detail})',
  'error.outputInterrupted':
    'Sayleaf wurde beim Schreiben mehrmals beendet. Schließe andere Apps und versuche es erneut.',
  'error.promptMissing': 'Diesen Prompt gibt es nicht mehr.',
  'error.promptNameEmpty': 'Gib einen Namen ein.',
  'error.promptNameTooLong': 'Ein Name darf höchstens {limit} Zeichen haben.',
  'error.promptNameTaken': 'Es gibt schon einen Tab mit diesem Namen.',
  'error.promptInstructionEmpty': 'Beschreibe, was Sayleaf schreiben soll.',
  'error.promptInstructionTooLong':
    'Eine Anweisung darf höchstens {limit} Zeichen haben.',
};
