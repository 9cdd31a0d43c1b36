export const common = {
  appName: 'Sprachweg',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  next: 'Weiter',
  save: 'Speichern',
  retry: 'Noch einmal versuchen',
  loading: 'Einen Moment …',
  unsaved: {
    title: 'Ihre Änderungen sind nicht gespeichert.',
    stay: 'Weiter bearbeiten',
    discard: 'Änderungen verwerfen',
  },
  yes: 'Ja',
  no: 'Nein',
  minutes_one: '{{count}} Minute',
  minutes_other: '{{count}} Minuten',
  stars_one: '{{count}} Stern',
  stars_other: '{{count}} Sterne',
  tasks_one: '{{count}} Aufgabe',
  tasks_other: '{{count}} Aufgaben',
  syllables_one: '{{count}} Silbe',
  syllables_other: '{{count}} Silben',
} as const;

export const areas = {
  understanding: 'Verstehen',
  speaking: 'Sprechen',
  reading: 'Lesen',
  writing: 'Schreiben',
} as const;

/** By the code of a refusal or of a fault on the device. */
export const failures = {
  unknown: 'Das hat nicht geklappt. Bitte versuchen Sie es noch einmal.',
  unreachable: 'Keine Verbindung. Bitte prüfen Sie das Internet.',
  storage: 'Der Speicher dieses Geräts ist voll oder gesperrt. Bitte schaffen Sie Platz.',
  newer_format:
    'Die Daten auf diesem Gerät brauchen eine neuere App. Bitte aktualisieren Sie die App.',
  invalid_input: 'Eine Angabe ist nicht gültig. Bitte prüfen Sie Ihre Eingaben.',
  not_found: 'Dieser Eintrag ist nicht mehr vorhanden.',
  too_many_attempts: 'Zu viele Versuche. Bitte warten Sie einige Minuten.',
} as const;

export const severities = { mild: 'Leicht', moderate: 'Mittel', severe: 'Schwer' } as const;

export const itemTypes = {
  word: 'Wort',
  phrase: 'Wendung',
  sentence: 'Satz',
  text: 'Text',
} as const;
