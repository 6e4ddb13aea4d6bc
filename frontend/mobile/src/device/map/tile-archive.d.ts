declare module '@siltline/tiles/tiles.zip' {
  /** Metro's id of the bundled asset. */
  const assetId: number;
  export default assetId;
}
