import { View } from "react-native";

import { useColors } from "@/src/theme/theme";

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().divider }} />;
