import type { KeyValueStore } from "@/src/services/key-value-store/keyValueStore";

export type MemoryKeyValueStore = KeyValueStore & { entries: Map<string, string> };

export const createMemoryKeyValueStore = (): MemoryKeyValueStore => {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
  };
};
