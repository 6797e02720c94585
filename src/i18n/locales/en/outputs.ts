export const outputs = {
  'output.kind.keyPoints': 'Key points',
  'output.kind.actionItems': 'Action items',
  'output.kind.summaryShort': 'Short summary',
  'output.kind.summaryLong': 'Long summary',
  'output.kind.formal': 'Formal',
  'output.kind.polished': 'Polished',
  'output.kind.title': 'Title',
  'output.noActionItems': 'No action items',
  'error.outputNotTranscribed': "This note hasn't been transcribed yet.",
  'error.outputNoSpeech': 'This note has no speech to work from.',
  'error.outputUnusable':
    "The model didn't write anything that matches this note. Try again.",
  'error.outputFailed': "This couldn't be generated. Try again. ({detail})",
  'error.outputInterrupted':
    'Sayleaf closed several times while writing this. Close other apps and try again.',
  'error.promptMissing': 'This prompt no longer exists.',
  'error.promptNameEmpty': 'Enter a name.',
  'error.promptNameTooLong': 'A name can have at most {limit} characters.',
  'error.promptNameTaken': 'A tab with this name already exists.',
  'error.promptInstructionEmpty': 'Say what Sayleaf should write.',
  'error.promptInstructionTooLong':
    'An instruction can have at most {limit} characters.',
};
