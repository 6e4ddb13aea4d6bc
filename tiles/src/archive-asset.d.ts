/** What Metro gives for an import of tiles.zip: the id of a bundled asset. */
declare const assetId: number;
export default assetId;
