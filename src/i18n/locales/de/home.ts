export const home = {
  'import.defaultTitle': 'Importierte Aufnahme',
  'import.error.unreadable': 'Diese Datei kann nicht gelesen werden.',
  'import.error.tooLarge': 'Dateien über 4 GB können nicht importiert werden.',
  'import.error.tooLong':
    'Aufnahmen über 12 Stunden können nicht importiert werden.',
  'home.empty':
    'Noch keine Notizen – tippe auf das Mikrofon oder importiere eine Aufnahme.',
  'home.group.today': 'Heute',
  'home.group.yesterday': 'Gestern',
  'home.group.thisWeek': 'Diese Woche',
  'home.import': 'Audio importieren',
  'home.menu': 'Menü',
  'home.models.downloading': 'Modelle werden geladen: {percent} %',
  'home.models.missing':
    'Du kannst schon aufnehmen. Transkripte und Antworten brauchen einen einmaligen Download.',
  'home.record': 'Aufnehmen',
  'home.search': 'Notizen suchen',
  'home.search.clear': 'Suche löschen',
  'home.search.empty': 'Keine passenden Notizen',
  'home.search.emptyHint': 'Versuche weniger Wörter oder nur einen Wortanfang.',
  'home.select': 'Auswählen',
  'home.selected': '{count} ausgewählt',
  'home.status.listening': 'Hört zu',
  'home.status.ready': 'Bereit',
  'home.status.setup': 'Keine Modelle',
  'home.status.working': 'Arbeitet',
  'import.progress': 'Import läuft … noch {count}',
  'queue.title': 'Warteschlange',
  'queue.empty': 'Nichts wartet',
  'queue.empty.hint':
    'Neue Aufnahmen und Importe stehen hier, bis sie transkribiert sind.',
};
