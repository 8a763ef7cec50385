import type { SegmentKey } from "@/src/storage/transcriptRepository";

/**
 * Orders the segments that wait for the recognizer. The session that added one last goes first, so
 * a backlog never delays the session in front of the user. A session's segments keep their order.
 */
export const createPendingSegments = () => {
  // A Map iterates in insertion order.
  const keysBySessionId = new Map<string, SegmentKey[]>();

  return {
    addKey: (key: SegmentKey) => {
      const keys = keysBySessionId.get(key.sessionId) ?? [];
      keys.push(key);
      keysBySessionId.delete(key.sessionId);
      keysBySessionId.set(key.sessionId, keys);
    },

    peekNextKey: (): SegmentKey | undefined => [...keysBySessionId.values()].at(-1)?.[0],

    removeFirstKey: (sessionId: string) => {
      const keys = keysBySessionId.get(sessionId) ?? [];
      keys.shift();
      if (keys.length === 0) {
        keysBySessionId.delete(sessionId);
      }
    },

    hasSession: (sessionId: string) => keysBySessionId.has(sessionId),
  };
};
