const FONT_FAMILY_CLASS = 0x3e03;
const FAMILY_CHUNK = 0x3e05;
const RECORD_KINDS = {alias: 2, missing: 3};

export function readFamilyName(store, id) {
  let cursor = store.findChunk(id, FAMILY_CHUNK);
  if (cursor?.readUint8() === RECORD_KINDS.alias)
    cursor = store.findChunk(cursor.seekTo(2).readUint32(), FAMILY_CHUNK);
  return cursor?.seekTo(2).readString();
}

function readFamilyFonts(store, id) {
  const cursor = store.getChunk(id, FAMILY_CHUNK);
  if (Object.values(RECORD_KINDS).includes(cursor.readUint8())) return [];
  const [family] = cursor.seekTo(2).readArray(2, () => cursor.readString());
  return cursor.readArray(cursor.skipBytes(6).readUint16(), () => {
    const styleName = cursor.readString();
    // CS4 stores this name as a string, and later versions as counted bytes.
    const postscriptName = cursor.isAtString()
      ? cursor.readString()
      : new TextDecoder().decode(cursor.readBytes(cursor.readUint16()));
    // Three more names, the font type and the version follow.
    cursor.readArray(3, () => cursor.readString());
    cursor.skipBytes(4).readText();
    return {family, styleName, postscriptName};
  });
}

export function readFonts(store) {
  return [
    ...store
      .readClass(FONT_FAMILY_CLASS, (id) => readFamilyFonts(store, id))
      .values(),
  ].flat();
}
