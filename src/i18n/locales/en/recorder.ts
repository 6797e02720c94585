export const recorder = {
  'recorder.defaultTitle': 'Voice note',
  'recorder.status.recording': 'Recording',
  'recorder.status.paused': 'Paused',
  'recorder.action.pause': 'Pause',
  'recorder.action.resume': 'Resume',
  'recorder.action.stop': 'Stop',
  'recorder.action.continueAsMeeting': 'Continue as Meeting',
  'recorder.alert.interrupted': 'A call or another app paused the recording.',
  'recorder.alert.silent':
    "The microphone isn't picking up any sound. Check that it isn't muted or used by another app.",
  'recorder.alert.quickLimit': 'Quick recordings stop and save at 30 minutes.',
  'recorder.alert.meetingLimit': 'Meetings stop and save at 4 hours.',
  'recorder.outcome.timeLimit':
    'The time limit was reached. Your recording is saved.',
  'recorder.outcome.storageFull':
    'Recording stopped because storage is full. What fitted is saved.',
  'recorder.outcome.tooShort': "Recordings under 1 second aren't saved.",
  'recorder.error.microphoneBusy':
    "The microphone isn't available. End any call and try again.",
  'recorder.error.tooLongForQuick':
    'This recording is too long for Quick mode.',
  'recorder.title': 'Recorder',
  'recorder.start': 'Start',
  'recorder.saved': 'Recording saved',
  'recorder.status.idle': 'Ready',
  'recorder.status.starting': 'Starting',
  'recorder.status.stopping': 'Saving',
  'recorder.bar.hint': 'Opens the Recorder',
  'recorder.mode': 'Recording mode',
  'recorder.mode.quick': 'Quick',
  'recorder.mode.quick.hint': 'Up to 30 minutes',
  'recorder.mode.meeting': 'Meeting',
  'recorder.mode.meeting.hint': 'Up to 4 hours',
  'recorder.discard.title': 'Discard this recording?',
  'recorder.discard.message': "The audio is deleted. This can't be undone.",
  'recorder.live.active': 'Your words appear here as you speak.',
  'recorder.live.deferred':
    'Live text is paused to spare your phone. The transcript will catch up.',
  'recorder.live.modelMissing':
    'The transcript follows once the speech model is downloaded.',
  'recorder.live.skippedAfterCrash':
    'Sayleaf closed during live text last time, so this recording is transcribed after you stop.',
  'recorder.permission.title': 'Microphone access is off',
  'recorder.permission.message':
    "Sayleaf needs the microphone to hear you. Allow it in your phone's settings. The audio stays on this phone.",
  'recorder.permission.open': 'Open settings',
  'recorder.storage.title': 'Storage is almost full',
  'recorder.storage.low':
    'Only {size} is free, enough for about {time}. Sayleaf stops and saves before it runs out.',
  'recorder.storage.full':
    'Only {size} is free, which is too little to record.',
  'recorder.storage.record': 'Record anyway',
  'recorder.outcome.saveFailed':
    "Recording stopped, but the note couldn't be finished. Your audio is safe. Free up space, then open Sayleaf again.",
};
