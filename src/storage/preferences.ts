import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { FREE_ENTITLEMENT, PRODUCT_KINDS } from "@/src/domain/entitlement";
import { LANGUAGES } from "@/src/domain/language";
import { FEEDBACK_MODES } from "@/src/services/feedback/feedback";
import type { KeyValueStore } from "@/src/services/key-value-store/keyValueStore";

const dateSchema = z.iso.datetime().transform((text) => new Date(text));
const countSchema = z.int().nonnegative();

/** Each preference has its own storage key and default, so an invalid one resets no other. */
const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean().catch(false),
  seenRecoveredSessionDate: dateSchema.nullable().catch(null),
  language: z.enum(LANGUAGES).catch("en"),
  feedback: z.enum(FEEDBACK_MODES).catch("beep"),
  sensitivity: z.int().min(0).max(100).catch(50),
  aiCoachEnabled: z.boolean().catch(true),
  liveCoachEnabled: z.boolean().catch(false),
  aiConsentAt: dateSchema.nullable().catch(null),
  aiAnalysesUsed: countSchema.catch(0),
  liveCoachTalksUsed: countSchema.catch(0),
  usageWeek: z.object({ weekStart: z.iso.date(), listenedMs: countSchema }).nullable().catch(null),
  entitlement: z
    .object({
      isPro: z.boolean(),
      kind: z.enum(PRODUCT_KINDS).nullable(),
      expiresAt: dateSchema.nullable(),
    })
    .catch(FREE_ENTITLEMENT),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export type PreferenceStore = Omit<StoreApi<Preferences>, "setState"> & {
  /** Applies `value` at once, then persists it. Rejects when it could not be persisted. */
  setPreference<Name extends keyof Preferences>(
    name: Name,
    value: Preferences[Name],
  ): Promise<void>;
};

const getStorageKey = (name: string) => `preferences/${name}`;

const parseStoredValue = (json: string | null): unknown => {
  try {
    return JSON.parse(json ?? "null");
  } catch {
    return null;
  }
};

export const loadPreferences = async (keyValueStore: KeyValueStore): Promise<PreferenceStore> => {
  const entries = await Promise.all(
    Object.keys(preferencesSchema.shape).map(async (name) => [
      name,
      parseStoredValue(await keyValueStore.getItem(getStorageKey(name))),
    ]),
  );
  const { setState, ...store } = createStore<Preferences>(() =>
    preferencesSchema.parse(Object.fromEntries(entries)),
  );

  return {
    ...store,
    setPreference: (name, value) => {
      setState({ [name]: value });
      return keyValueStore.setItem(getStorageKey(name), JSON.stringify(value));
    },
  };
};
