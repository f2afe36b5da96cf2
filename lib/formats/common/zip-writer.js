import {Zip, ZipPassThrough} from 'fflate';

/** Streams an uncompressed ZIP archive to `output`, which has `write(bytes)`. */
export function createZipWriter(output) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      await output.write(chunk);
    }
  }

  return {
    /** Resolves to the result of `writeContent(entryOutput)`. */
    async addEntry(name, writeContent) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      const result = await writeContent({
        write(bytes) {
          entry.push(bytes);
          return flushChunks();
        },
      });
      entry.push(new Uint8Array(0), true);
      await flushChunks();
      return result;
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
