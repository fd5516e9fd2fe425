/// <reference types="nativewind/types" />
/// <reference types="expo/types" />

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
