import type { PermissionResponse } from "expo";

import type { PermissionStatus } from "./microphone";

/**
 * Android reports "denied" after one refusal and after "Only this time" has expired, although it
 * still shows its dialog in both cases. Only a permission that cannot be asked for counts as denied.
 */
export const getPermissionStatus = (response: PermissionResponse): PermissionStatus => {
  if (response.granted) {
    return "granted";
  }
  return response.canAskAgain ? "undetermined" : "denied";
};
