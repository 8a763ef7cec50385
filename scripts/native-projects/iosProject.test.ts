import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { generateProject, readText, resolveAutolinking } from "./expoCli";

const projectRoot = generateProject("ios");
const autolinking = resolveAutolinking("apple");
const infoPlist = readText(projectRoot, "ios/Uhno/Info.plist");
const xcodeProject = readText(projectRoot, "ios/Uhno.xcodeproj/project.pbxproj");

const readUsageText = (language: string) =>
  readText(projectRoot, `ios/Uhno/Supporting/${language}.lproj/InfoPlist.strings`);

describe("the iOS project", () => {
  it("asks for the microphone, speech recognition and the development server's network", () => {
    assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSSpeechRecognitionUsageDescription",
    ]);
  });

  it("strips the local network permission from release builds", () => {
    assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
  });

  it("keeps none of the libraries' default usage text", () => {
    assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/);
  });

  it("explains both permissions in English", () => {
    assert.match(readUsageText("en"), /^NSMicrophoneUsageDescription = "Uhno listens/m);
    assert.match(readUsageText("en"), /^NSSpeechRecognitionUsageDescription = "Uhno transcribes/m);
  });

  it("explains both permissions in French", () => {
    assert.match(readUsageText("fr"), /^NSMicrophoneUsageDescription = "Uhno vous écoute/m);
    assert.match(readUsageText("fr"), /^NSSpeechRecognitionUsageDescription = "Uhno transcrit/m);
  });

  it("has no background modes", () => {
    assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  });

  it("is portrait only", () => {
    assert.doesNotMatch(infoPlist, /UIInterfaceOrientationLandscape/);
  });

  it("follows the phone's light or dark appearance", () => {
    assert.match(infoPlist, /<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
  });

  it("links the hesitation model's Swift module", () => {
    assert.match(JSON.stringify(autolinking.modules), /"class":"HesitationModelModule"/);
  });

  it("pins ONNX Runtime to 1.24.3", () => {
    const podspec = readText(projectRoot, "modules/hesitation-model/ios/HesitationModel.podspec");

    assert.match(podspec, /s\.dependency 'onnxruntime-objc', '1\.24\.3'/);
  });

  it("builds expo-audio from source", () => {
    assert.deepEqual(autolinking.configuration.buildFromSource, ["expo-audio"]);
  });

  it("has the patch that allows a beep and a vibration during capture", () => {
    const source = readText(projectRoot, "node_modules/expo-audio/ios/AudioStream.swift");

    assert.match(
      source,
      /setCategory\(\.playAndRecord, mode: \.default, options: \[\.defaultToSpeaker\]\)/,
    );
    assert.match(source, /setAllowHapticsAndSystemSoundsDuringRecording\(true\)/);
  });

  it("has the patch that refuses recognition without on-device support", () => {
    const source = readText(
      projectRoot,
      "node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift",
    );

    assert.match(source, /supportsOnDeviceRecognition \|\| !options\.requiresOnDeviceRecognition/);
  });
});
