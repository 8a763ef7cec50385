import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { HesitationModelModule } from "@/modules/hesitation-model";

/** Creates a subdirectory of the documents directory if it is missing, and keeps it out of backups. */
export const createPrivateDirectory = (name: string): Directory => {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  // Android's manifest excludes all of the app's data.
  if (Platform.OS === "ios") {
    HesitationModelModule.excludeFromBackup(directory.uri);
  }
  return directory;
};
