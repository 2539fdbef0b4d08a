declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.otf' {
  const assetId: number;
  export default assetId;
}

declare module '*.woff2' {
  const assetId: number;
  export default assetId;
}
