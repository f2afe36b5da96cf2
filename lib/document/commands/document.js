export function renameDocument(draft, {name}) {
  draft.name = name;
}

/** The file of `asset` must already be stored, because the command is journaled at once. */
export function addAsset(draft, {asset}) {
  draft.assets.set(asset.id, asset);
}
