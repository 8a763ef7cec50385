import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { TimeRange } from "@/src/domain/session";
import { getRangeTimeMs } from "@/src/domain/waveform";

import type { SessionPlayer } from "./useSessionPlayer";

/** A drag that travels this far horizontally first is a scrub; vertically, a scroll. */
const DRAG_THRESHOLD = 8;

type Props = {
  /** The times at the left and right edges. */
  range: TimeRange;
  player: SessionPlayer;
  children: ReactNode;
  testID: string;
};

/** Seeks to the time under a tap or a horizontal drag. */
export const SeekArea = ({ range, player, children, testID }: Props) => {
  const [width, setWidth] = useState(0);
  const seekToTouch = ({ x }: { x: number }) => player.seekTo(getRangeTimeMs(range, x / width));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(seekToTouch)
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
