/** Metro resolves an image import to the id of a bundled asset. */
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
