// Metro resolves an asset import to a module ID that expo-asset and expo-audio accept.
declare module "*.onnx" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.wav" {
  const moduleId: number;
  export default moduleId;
}
