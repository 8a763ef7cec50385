import "@expo/metro-runtime";
import "react-native-get-random-values";

import { registerRootComponent } from "expo";

import { DevRoot } from "./DevRoot";

registerRootComponent(DevRoot);
