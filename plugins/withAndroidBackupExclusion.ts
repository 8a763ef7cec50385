import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

const RULES_RESOURCE_NAME = "data_extraction_rules";

const EXCLUDE_ELEMENTS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/** Since Android 12, `allowBackup: false` does not stop device-to-device transfer; these rules do. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesFile(config));

export default withAndroidBackupExclusion;
