import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import { AndroidConfig } from "expo/config-plugins";

import { dependencies } from "@/package.json";

import { generateProject, readText, resolveAutolinking } from "./expoCli";

const projectRoot = generateProject("android");
const autolinking = resolveAutolinking("android");
const manifestPath = path.join(projectRoot, "android/app/src/main/AndroidManifest.xml");
const manifest = readText(manifestPath);

/** Merges the permissions of the app and its npm libraries, without those of Maven libraries. */
const listMergedPermissions = async (): Promise<string[]> => {
  const packageNames = [
    ...Object.keys(dependencies),
    ...autolinking.modules.map(({ packageName }) => packageName),
  ];
  const libraryManifestPaths = packageNames
    .map((name) =>
      path.join(projectRoot, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter((filePath) => existsSync(filePath) && readText(filePath).includes("<uses-permission"));
  const manifests = await Promise.all(
    [manifestPath, ...libraryManifestPaths].map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap((document) => document.manifest["uses-permission"] ?? []);

  const permissions = new Set(elements.map(({ $: attributes }) => attributes["android:name"]));
  for (const { $: attributes } of elements) {
    if (attributes["tools:node"] === "remove") {
      permissions.delete(attributes["android:name"]);
    }
  }
  return [...permissions].sort();
};

describe("the Android project", () => {
  it("has only the permissions that the app uses", async () => {
    assert.deepEqual(await listMergedPermissions(), [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.RECORD_AUDIO",
      "android.permission.VIBRATE",
    ]);
  });

  it("has no background service", () => {
    assert.doesNotMatch(manifest, /<service/);
  });

  it("is portrait only", () => {
    assert.match(manifest, /android:screenOrientation="portrait"/);
  });

  it("can find the speech recognition service", () => {
    assert.match(manifest, /<action android:name="android\.speech\.RecognitionService"/);
  });

  it("disables backup and declares data extraction rules", () => {
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  });

  it("excludes the files directory from cloud backup and from device transfer", () => {
    const rules = readText(projectRoot, "android/app/src/main/res/xml/data_extraction_rules.xml");

    assert.match(rules, /<cloud-backup>.*<exclude domain="file" path="\.".*<\/cloud-backup>/s);
    assert.match(
      rules,
      /<device-transfer>.*<exclude domain="file" path="\.".*<\/device-transfer>/s,
    );
  });

  it("links the hesitation model's Kotlin module", () => {
    assert.match(
      JSON.stringify(autolinking.modules),
      /"classifier":"app\.uhno\.hesitationmodel\.HesitationModelModule"/,
    );
  });

  it("pins ONNX Runtime to 1.24.3", () => {
    const buildScript = readText(projectRoot, "modules/hesitation-model/android/build.gradle");

    assert.match(buildScript, /'com\.microsoft\.onnxruntime:onnxruntime-android:1\.24\.3'/);
  });

  it("builds expo-audio from source", () => {
    assert.deepEqual(autolinking.configuration.buildFromSource, ["expo-audio"]);
  });

  it("has the patch that delivers 20 ms buffers", () => {
    const source = readText(
      projectRoot,
      "node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioStream.kt",
    );

    assert.match(source, /DEFAULT_BUFFER_DURATION_MS = 20$/m);
  });

  it("has the patch that keeps transcripts out of the log", () => {
    const source = readText(
      projectRoot,
      "node_modules/expo-speech-recognition/android/src/main/java",
      "expo/modules/speechrecognition/ExpoSpeechService.kt",
    );

    assert.deepEqual(source.match(/log\("on\w*Results.*/g), [
      'log("onResults()")',
      'log("onPartialResults()")',
      'log("onSegmentResults()")',
    ]);
  });
});
