import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

import { LANGUAGES } from "@/src/domain/language";

export const SPLITS = ["train", "validation", "test"] as const;

export type Split = (typeof SPLITS)[number];

const MANIFEST_FILE_NAME = "manifest.jsonl";

const fillerSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  token: z.string(),
  isClear: z.boolean(),
});

const clipSchema = z.object({
  audioPath: z.string(),
  split: z.enum(SPLITS),
  language: z.enum(LANGUAGES).nullable(),
  durationMs: z.number(),
  events: z.array(fillerSchema),
  ignoredIntervals: z.array(z.tuple([z.number(), z.number()])).default([]),
  category: z.string().optional(),
});

export type Filler = z.infer<typeof fillerSchema>;

export type Clip = z.infer<typeof clipSchema>;

export const listSetNames = (corpusDirectory: string): string[] =>
  readdirSync(corpusDirectory).filter((name) =>
    existsSync(path.join(corpusDirectory, name, MANIFEST_FILE_NAME)),
  );

/** Returns the clips of one split of a set, with absolute audio paths. */
export const readClips = (corpusDirectory: string, setName: string, split: Split): Clip[] => {
  const setDirectory = path.join(corpusDirectory, setName);
  return readFileSync(path.join(setDirectory, MANIFEST_FILE_NAME), "utf8")
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map((line) => clipSchema.parse(JSON.parse(line)))
    .filter((clip) => clip.split === split)
    .map((clip) => ({ ...clip, audioPath: path.resolve(setDirectory, clip.audioPath) }));
};

/** Keeps the first `maxDurationMs` of a clip. A filler that the cut splits is no longer a target. */
export const truncateClip = (clip: Clip, maxDurationMs: number): Clip => ({
  ...clip,
  durationMs: Math.min(clip.durationMs, maxDurationMs),
  events: clip.events
    .filter(({ startMs }) => startMs < maxDurationMs)
    .map((filler) => ({ ...filler, isClear: filler.isClear && filler.endMs <= maxDurationMs })),
});
