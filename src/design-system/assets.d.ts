declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}
