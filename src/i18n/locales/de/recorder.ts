export const recorder = {
  'recorder.defaultTitle': 'Sprachnotiz',
  'recorder.status.recording': 'Aufnahme läuft',
  'recorder.status.paused': 'Pausiert',
  'recorder.action.pause': 'Pause',
  'recorder.action.resume': 'Fortsetzen',
  'recorder.action.stop': 'Stopp',
  'recorder.action.continueAsMeeting': 'Als Meeting fortsetzen',
  'recorder.alert.interrupted':
    'Ein Anruf oder eine andere App hat die Aufnahme pausiert.',
  'recorder.alert.silent':
    'Das Mikrofon nimmt keinen Ton auf. Prüfe, ob es stummgeschaltet ist oder eine andere App es nutzt.',
  'recorder.alert.quickLimit':
    'Schnellaufnahmen enden nach 30 Minuten und werden gespeichert.',
  'recorder.alert.meetingLimit':
    'Meetings enden nach 4 Stunden und werden gespeichert.',
  'recorder.outcome.timeLimit':
    'Das Zeitlimit ist erreicht. Deine Aufnahme ist gespeichert.',
  'recorder.outcome.storageFull':
    'Die Aufnahme wurde beendet, weil der Speicher voll ist. Was Platz hatte, ist gespeichert.',
  'recorder.outcome.tooShort':
    'Aufnahmen unter 1 Sekunde werden nicht gespeichert.',
  'recorder.error.microphoneBusy':
    'Das Mikrofon ist nicht verfügbar. Beende laufende Anrufe und versuche es erneut.',
  'recorder.error.tooLongForQuick':
    'Diese Aufnahme ist zu lang für den Schnellmodus.',
  'recorder.title': 'Aufnahme',
  'recorder.start': 'Start',
  'recorder.saved': 'Aufnahme gespeichert',
  'recorder.status.idle': 'Bereit',
  'recorder.status.starting': 'Startet',
  'recorder.status.stopping': 'Speichert',
  'recorder.bar.hint': 'Öffnet die Aufnahme',
  'recorder.mode': 'Aufnahmemodus',
  'recorder.mode.quick': 'Schnell',
  'recorder.mode.quick.hint': 'Bis zu 30 Minuten',
  'recorder.mode.meeting': 'Meeting',
  'recorder.mode.meeting.hint': 'Bis zu 4 Stunden',
  'recorder.discard.title': 'Diese Aufnahme verwerfen?',
  'recorder.discard.message':
    'Die Aufnahme wird gelöscht. Das lässt sich nicht rückgängig machen.',
  'recorder.live.active': 'Deine Worte erscheinen hier, während du sprichst.',
  'recorder.live.deferred':
    'Der Live-Text pausiert, um dein Gerät zu schonen. Das Transkript wird nachgeholt.',
  'recorder.live.modelMissing':
    'Das Transkript folgt, sobald die Spracherkennung geladen ist.',
  'recorder.live.skippedAfterCrash':
    'Sayleaf wurde zuletzt während des Live-Texts beendet. Diese Aufnahme wird deshalb erst danach transkribiert.',
  'recorder.permission.title': 'Kein Zugriff auf das Mikrofon',
  'recorder.permission.message':
    'Sayleaf braucht das Mikrofon, um dich zu hören. Erlaube es in den Einstellungen deines Geräts. Der Ton bleibt auf diesem Gerät.',
  'recorder.permission.open': 'Einstellungen öffnen',
  'recorder.storage.title': 'Der Speicher ist fast voll',
  'recorder.storage.low':
    'Nur {size} sind frei, genug für etwa {time} Sayleaf stoppt und speichert, bevor der Platz ausgeht.',
  'recorder.storage.full':
    'Nur {size} sind frei. Das reicht nicht für eine Aufnahme.',
  'recorder.storage.record': 'Trotzdem aufnehmen',
  'recorder.outcome.saveFailed':
    'Die Aufnahme ist beendet, aber die Notiz konnte nicht abgeschlossen werden. Der Ton ist sicher. Gib Speicher frei und öffne Sayleaf erneut.',
};
