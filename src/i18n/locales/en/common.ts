export const common = {
  'error.unexpected': 'Something went wrong. Try again. ({detail})',
  'error.modelMissing': "The model isn't on this phone yet. Download it first.",
  'error.noteMissing': 'This note no longer exists.',
  'error.titleEmpty': 'Enter a title.',
  'error.titleTooLong': 'A title can have at most {limit} characters.',
  'error.storageFull':
    "There isn't enough space. Free up {size} and try again.",
  'error.invalidSetting': "That value isn't allowed for {name}.",
  'error.recordingInProgress': 'Stop the recording first.',
  'error.audioRemoved': "This note's audio was removed.",
  'unit.kilobytes': '{value} KB',
  'unit.megabytes': '{value} MB',
  'unit.gigabytes': '{value} GB',
  'unit.seconds': '{seconds} s',
  'unit.minutes': '{minutes} min',
  'unit.hours': '{hours} h {minutes} min',
  'error.databaseNewer':
    'Your notes were saved by a newer version of Sayleaf. Update the app to open them.',
  'background.download': 'Downloading the models',
  'background.processing': 'Working on your notes',
};
