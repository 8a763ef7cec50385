import type { sessionDetail as english } from "@/src/i18n/en/sessionDetail";
import type { Translation } from "@/src/i18n/translation";

export const sessionDetail: Translation<typeof english> = {
  title: "Séance",
  delete: "Supprimer",
  testResult: {
    title: "Score au test : {{score}}",
    description: "Voir le résultat et le partager",
  },
  loadFailure: {
    title: "Impossible de charger cette séance",
    message: "Elle est toujours sur ce téléphone. Réessayez.",
  },
  rename: {
    action: "Renommer",
    title: "Renommer la séance",
    fieldLabel: "Nom",
    save: "Valider",
    errors: {
      empty: "Donnez un nom à cette séance.",
      "too-long": "Limitez-vous à {{maxLength}} caractères.",
      failure:
        "Le nom n’a pas été enregistré. Vérifiez l’espace libre du téléphone, puis réessayez.",
    },
  },
  player: {
    play: "Écouter",
    pause: "Pause",
    previous: "Hésitation précédente",
    next: "Hésitation suivante",
    waveform_one: "Forme d’onde avec {{count}} hésitation repérée",
    waveform_other: "Forme d’onde avec {{count}} hésitations repérées",
    position: "{{position}} sur {{duration}}",
    overview: "Prise entière",
    visibleRange: "Zoom {{start}}–{{end}}",
    hesitationPosition: "Hésitation {{number}} sur {{total}}",
    hesitationTime: "« {{token}} » à {{time}}",
    hesitationCount_one: "{{count}} hésitation",
    hesitationCount_other: "{{count}} hésitations",
    firstTime_one: "à {{time}}",
    firstTime_other: "la première à {{time}}",
    noHesitations: "Aucune hésitation dans cette prise",
    noSpeech: "Aucune parole dans cette prise",
    failure: "Impossible de lire l’audio. Touchez le bouton de lecture pour réessayer.",
    audioMissing: {
      title: "L’audio est introuvable",
      message:
        "Cet enregistrement n’est plus sur le téléphone. Le reste de la séance est toujours consultable.",
    },
  },
  debrief: {
    title: "Bilan",
    pace: "{{wordsPerMinute}} mots/min",
    pauseCount_one: "{{count}} pause",
    pauseCount_other: "{{count}} pauses",
    cautiousPhraseCount_one: "{{count}} formule prudente",
    cautiousPhraseCount_other: "{{count}} formules prudentes",
    noSpeech: "À vérifier avant votre prochaine prise",
  },
  transcript: {
    title: "Transcription",
    goToPosition: "Aller à {{time}}",
    showPosition: "Afficher {{time}} dans la transcription",
    playFromHere: "Écouter à partir d’ici",
    pending: "Transcription en cours sur votre téléphone…",
    loadFailure: "Impossible de charger la transcription.",
    noSpeech: "Il n’y a rien à transcrire dans cette prise.",
    spoken: {
      hesitation: "(hésitation : {{text}})",
      pause: "(pause de {{length}})",
      cautiousPhrase: "{{text}} (formule prudente)",
    },
  },
};
