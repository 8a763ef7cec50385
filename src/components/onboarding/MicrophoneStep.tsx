import { useMicrophonePermission } from "@/src/hooks/useMicrophonePermission";

import { MicrophoneDenied } from "./MicrophoneDenied";
import { MicrophoneGranted } from "./MicrophoneGranted";
import { MicrophoneRequest } from "./MicrophoneRequest";

/** The last step follows the permission, also when it changes in the system's settings. */
export const MicrophoneStep = () => {
  const { permission, requestPermission } = useMicrophonePermission();
  if (permission === "granted") {
    return <MicrophoneGranted />;
  }
  if (permission === "denied") {
    return <MicrophoneDenied />;
  }
  return <MicrophoneRequest requestPermission={requestPermission} />;
};
