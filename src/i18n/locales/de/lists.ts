export const lists = {
  'entry.delete.title': '„{name}“ löschen?',
  'dictionary.title': 'Wörterbuch',
  'dictionary.add': 'Begriff hinzufügen',
  'dictionary.edit': 'Begriff bearbeiten',
  'dictionary.empty': 'Noch keine Begriffe',
  'dictionary.empty.hint':
    'Füge Namen und Fachwörter hinzu, damit neue Transkripte sie richtig schreiben.',
  'dictionary.field.term': 'Name oder Begriff',
  'dictionary.field.soundsLike': 'Klingt wie (optional)',
  'dictionary.soundsLike': 'Klingt wie „{soundsLike}“',
  'dictionary.delete.message': 'Vorhandene Transkripte bleiben unverändert.',
  'prompts.title': 'Deine Prompts',
  'prompts.add': 'Prompt hinzufügen',
  'prompts.edit': 'Prompt bearbeiten',
  'prompts.empty': 'Noch keine Prompts',
  'prompts.empty.hint':
    'Jeder gespeicherte Prompt wird zu einem Tab in jeder Notiz.',
  'prompts.field.name': 'Name des Tabs',
  'prompts.field.instruction': 'Anweisung',
  'prompts.example': 'Liste die offen gebliebenen Fragen auf.',
  'prompts.delete.message':
    'Was er für deine Notizen geschrieben hat, wird auch gelöscht.',
};
