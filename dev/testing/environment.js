const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // onnxruntime-node rejects the sandbox's typed arrays.
    this.global.Float32Array = Float32Array;
    // jest-expo's fetch cannot reach a server.
    this.global.nodeFetch = fetch;
  }
};
