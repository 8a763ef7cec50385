import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Makes a screen reader speak `text` on mount and when it changes; iOS has no live regions. Not for
 * use while the microphone is open, which would record it.
 */
export const useAnnouncement = (text: string) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
