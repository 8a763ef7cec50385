import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { findNearestHesitationIndex } from "@/src/domain/playback";
import type { Hesitation, TimeRange } from "@/src/domain/session";
import { getRangeTimeMs } from "@/src/domain/waveform";
import { LAYOUT } from "@/src/theme/theme";

import type { SessionPlayer } from "./useSessionPlayer";

/** A drag that travels this far horizontally first is a scrub; vertically, a scroll. */
const DRAG_THRESHOLD = 8;
/** The strip above the bars, which holds the markers. */
const MARKER_STRIP_HEIGHT = 32;

type Props = {
  /** The times at the left and right edges. */
  range: TimeRange;
  /** The session's hesitations, when `children` draws their markers. */
  markers?: Hesitation[];
  player: SessionPlayer;
  children: ReactNode;
  testID: string;
};

/** Seeks to the time under a tap or a horizontal drag. A tap on a marker plays its hesitation. */
export const SeekArea = ({ range, markers = [], player, children, testID }: Props) => {
  const [width, setWidth] = useState(0);
  const seekToTouch = ({ x }: { x: number }) => player.seekTo(getRangeTimeMs(range, x / width));

  const handleTap = ({ x, y }: { x: number; y: number }) => {
    const timeMs = getRangeTimeMs(range, x / width);
    const touchRadiusMs = ((range.endMs - range.startMs) / width) * (LAYOUT.minTouchSize / 2);
    const markerIndex = findNearestHesitationIndex(markers, timeMs, touchRadiusMs);
    if (markerIndex !== null && y <= MARKER_STRIP_HEIGHT && !player.isAudioMissing) {
      player.playHesitation(markerIndex);
    } else {
      player.seekTo(timeMs);
    }
  };

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(handleTap)
    .withTestId(`${testID}-tap`);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(player.startScrub)
    .onUpdate(seekToTouch)
    .onEnd(player.endScrub)
    .withTestId(`${testID}-pan`);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} testID={testID}>
        {children}
      </View>
    </GestureDetector>
  );
};
