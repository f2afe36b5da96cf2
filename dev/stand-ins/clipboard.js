export function createMemoryClipboard() {
  let content = '';
  return {
    readText: async () => content,
    writeText(text) {
      content = text;
    },
  };
}
