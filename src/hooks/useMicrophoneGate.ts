import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useMicrophonePermission } from "./useMicrophonePermission";

/** Guards a screen's actions that open the microphone. */
export const useMicrophoneGate = () => {
  const navigation = useNavigation();
  const { permission, requestPermission, refreshPermission } = useMicrophonePermission();

  // The permission can change on a screen above this one.
  useFocusEffect(useCallback(() => void refreshPermission(), [refreshPermission]));

  /** Prompts if needed. Skips `action` on a denial, or if the screen has lost focus meanwhile. */
  const runWithPermission = async (action: () => void) => {
    const isGranted = permission === "granted" || (await requestPermission()) === "granted";
    if (isGranted && navigation.isFocused()) {
      action();
    }
  };

  return { isMicrophoneDenied: permission === "denied", runWithPermission };
};
