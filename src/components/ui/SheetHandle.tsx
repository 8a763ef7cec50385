import { useRef } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/src/theme/theme";

const MIN_DRAG_DISTANCE = 24;

type Props = { onDragDown: () => void };

export const SheetHandle = ({ onDragDown }: Props) => {
  const styles = useStyles();
  const dragStartY = useRef(0);
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        dragStartY.current = nativeEvent.pageY;
      }}
      onResponderRelease={({ nativeEvent }) => {
        if (nativeEvent.pageY - dragStartY.current >= MIN_DRAG_DISTANCE) {
          onDragDown();
        }
      }}
      style={styles.dragArea}
    >
      <View style={styles.handle} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  dragArea: { height: 34, alignItems: "center", paddingTop: 10 },
  handle: { width: 44, height: 5, borderRadius: 3, backgroundColor: colors.waveform },
}));
