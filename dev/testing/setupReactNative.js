/* global jest */
require("react-native-gesture-handler/jestSetup");
const { notifyManager } = require("@tanstack/react-query");
const { configure } = require("@testing-library/react-native");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders rows only after measuring them. Its own jestSetup breaks the FlashList export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

require("react-native-reanimated").setUpTests();

// A microtask keeps React Query's updates inside the `act` scope that caused them.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

configure({ asyncUtilTimeout: 10_000 });
