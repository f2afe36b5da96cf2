const CHUNKS = {blockList: 0x261, block: 0x262};

/**
 * A strand is a list of records of one kind, such as the text or the character formats of a story,
 * stored in blocks. Returns `{kind, records}`, with a Cursor for each record.
 */
export function readStrand(store, id) {
  const strand = {kind: null, records: []};
  const blockList = store.findChunk(id, CHUNKS.blockList);
  const blockIds =
    blockList?.readArray(blockList.readUint16(), () =>
      blockList.skipBytes(4).readUint32(),
    ) ?? [];
  blockIds.forEach((blockId) => {
    const block = store.findChunk(blockId, CHUNKS.block);
    if (!block) return;
    store.markVisited(blockId);
    strand.kind = block.readUint32();
    block
      .readArray(block.skipBytes(4).readUint16(), () =>
        block.readSlice(block.readUint32()),
      )
      .forEach((record) => strand.records.push(record));
  });
  return strand;
}
