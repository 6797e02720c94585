export const backup = {
  'export.heading.transcript': 'Transcript',
  'export.heading.marks': 'Marks',
  'export.error.noTranscript':
    'Subtitles need a transcript, and this note has none.',
  'backup.error.busy': 'Wait for the current backup or restore to finish.',
  'backup.error.passphraseEmpty': 'Enter a passphrase.',
  'backup.error.passphraseTooLong':
    'This passphrase is too long. The limit is {limit} characters, or fewer with accents and symbols.',
  'backup.error.wrongPassphrase': "That passphrase doesn't open this backup.",
  'backup.error.damaged':
    'This backup is damaged or incomplete. Nothing was changed.',
  'backup.error.foreign': "This file isn't a Sayleaf backup.",
  'backup.error.newerVersion':
    'This backup was made by a newer version of Sayleaf. Update the app to restore it.',
  'backup.error.unsafePath':
    'This file has paths that lead outside the backup. Nothing was changed.',
  'backup.error.writeFailed':
    "The backup couldn't be written completely. Try again.",
  'backup.error.noFileSelected': 'Choose a backup file first.',
};
