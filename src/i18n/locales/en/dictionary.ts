export const dictionary = {
  'dictionary.error.termEmpty': 'Enter a name or term.',
  'dictionary.error.termTooLong': 'A term can have at most {limit} characters.',
  'dictionary.error.duplicate': 'This term is already in your dictionary.',
  'dictionary.error.soundsLikeTooLong':
    'A hint can have at most {limit} characters.',
  'dictionary.error.full':
    'The dictionary holds at most {limit} terms. Delete one to add another.',
  'dictionary.error.termMissing': 'This term no longer exists.',
  'readAloud.error.noVoice':
    "No offline voice is installed for this language ({language}). Add one in your phone's text-to-speech settings.",
  'readAloud.error.noText': 'There is no text to read aloud.',
  'readAloud.notificationTitle': 'Reading aloud',
};
