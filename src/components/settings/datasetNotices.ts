import type { LicenseNotice } from "./licenseNotice";

const LICENSE_URLS = {
  CC0: "https://creativecommons.org/publicdomain/zero/1.0/",
  "CC BY 2.0 FR": "https://creativecommons.org/licenses/by/2.0/fr/",
  "CC BY 3.0": "https://creativecommons.org/licenses/by/3.0/",
  "CC BY 4.0": "https://creativecommons.org/licenses/by/4.0/",
  "CC BY-SA 3.0": "https://creativecommons.org/licenses/by-sa/3.0/",
  "CC BY-SA 4.0": "https://creativecommons.org/licenses/by-sa/4.0/",
  "GPL-3.0-or-later": "https://www.gnu.org/licenses/gpl-3.0.html",
};

/** Authors of the ESC-10 clips that require attribution. */
const FREESOUND_AUTHORS =
  "aesqe, AGFX, Aiyumi, Akoustikos, amether, andydonaldson6, ariat, Audionautics, ayamahambho, " +
  "Benboncan, bigjoedrummer, bogus, BoilingSand, bspiller5, bulbastre, cclaretc, " +
  "chrisbrowne626, Corsica_S, crosbychris, delphidebrain, digifishmusic, dobroide, doxent, " +
  "Eelke, Erdie, ermfilm, fliegermatze, Glaneur de sons, Goup_1, gpenn76, GrooveOption, " +
  "HerbertBoland, ikbenraar, jeanorwin, jesabat, JFBSAUVE, jimblodget, joedeshon, juskiddink, " +
  "kangaroovindaloo, klankbeeld, Krisboruff, Kyster, lgarrett, lonemonk, m.newlove, mario1298, " +
  "markfrancombe, massenbachhausen, matucha, miastodzwiekow, morgantj, MrAuralization, " +
  "mystiscool, Ndheger, NikosDemetriou, opticalnoise, OwlStorm, pcaeldries, pgonsilva, " +
  "PhreaKsAccount, plingativator, poissonmort, Puniho, qubodup, rbirdwise, reinsamba, ronfont, " +
  "RSilveira_88, schafferdavid, Setuniman, Shapeshifter242, skyklan47, slag777, Slapbass, " +
  "sonitusetaudio, soundmary, soundscalpel.com, spaceemotion, stevelalonde, stevenpam, " +
  "Taira Komori, Tewkesound, theTone, thomasevd, Toby_Crane, Tomlija, unfa, urupin, wildear1, " +
  "WIM, wjoojoo";

type Dataset = {
  name: string;
  author: string;
  licenses: (keyof typeof LICENSE_URLS)[];
  credit: string;
};

/** The sources of the models' training and evaluation data; see docs/detection.md. */
const DATASETS: Dataset[] = [
  {
    name: "AMI Meeting Corpus",
    author: "AMI Consortium",
    licenses: ["CC BY 4.0"],
    credit: "Meetings recorded and transcribed by the AMI Consortium.",
  },
  {
    name: "Harper Valley",
    author: "Gridspace and Stanford",
    licenses: ["CC BY 4.0"],
    credit: "Acted bank calls and their transcripts, by Gridspace and Stanford.",
  },
  {
    name: "LibriSpeech",
    author: "Vassil Panayotov",
    licenses: ["CC BY 4.0"],
    credit: "English books read aloud, compiled by Vassil Panayotov.",
  },
  {
    name: "Speech Commands",
    author: "Pete Warden",
    licenses: ["CC BY 4.0"],
    credit: "Isolated English words and background noise, collected by Pete Warden.",
  },
  {
    name: "Common Voice",
    author: "Mozilla",
    licenses: ["CC0"],
    credit: "Read and spontaneous French, by the contributors to Mozilla Common Voice.",
  },
  {
    name: "FLEURS",
    author: "Google",
    licenses: ["CC BY 4.0"],
    credit: "French sentences read aloud, collected by Google.",
  },
  {
    name: "Artikulate",
    author: "KDE",
    licenses: ["CC BY-SA 3.0"],
    credit:
      "French phrases, by the contributors to KDE Artikulate. Used to evaluate, not to train.",
  },
  {
    name: "Lingua Libre",
    author: "Wikimedia Commons",
    licenses: ["CC BY-SA 4.0", "CC BY-SA 3.0", "CC BY 2.0 FR", "CC0"],
    credit:
      "French words recorded by Sartus85, LoquaxFR, Jérémy-Günther-Heinz Jähnick, WikiLucas00, " +
      "Lyokoï and Lepticed7 (CC BY-SA 4.0); Eihel (CC BY-SA 3.0); Vion Nicolas (CC BY 2.0 FR); " +
      "Poslovitch, Mecanautes, Pamputt and Lepticed7 (CC0). Used to evaluate, not to train.",
  },
  {
    name: "ESC-10",
    author: "Karol Piczak",
    licenses: ["CC BY 3.0"],
    credit: `Everyday sounds compiled by Karol Piczak from freesound.org, with clips by ${FREESOUND_AUTHORS}.`,
  },
  {
    name: "Music",
    author: "Kevin MacLeod et al.",
    licenses: ["CC BY 3.0"],
    credit:
      "“Vibe Ace” and “Dance of the Sugar Plum Fairy” by Kevin MacLeod, from the Free Music " +
      "Archive (CC BY 3.0). “Hungarian Dance No. 5” by the US Army Strings, from Musopen (public " +
      "domain). “Jazz Trumpet Loops Pack in F 90 bpm” by Mihai Sorohan, from freesound.org/s/77711.",
  },
  {
    name: "eSpeak NG",
    author: "Jonathan Duddington, Reece H. Dunn et al.",
    licenses: ["GPL-3.0-or-later"],
    credit:
      "Synthesized speech and pronunciations for training. The program is not part of this app.",
  },
];

export const DATASET_NOTICES: LicenseNotice[] = DATASETS.map(
  ({ name, author, licenses, credit }) => ({
    name,
    author,
    license: licenses.join(", "),
    text: [credit, ...licenses.map((license) => `${license}: ${LICENSE_URLS[license]}`)].join(
      "\n\n",
    ),
  }),
);
