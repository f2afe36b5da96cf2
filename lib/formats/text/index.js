/** Resolves to the module that reads .txt and .docx files. */
export function loadTextFileReader() {
  return import('./read-text-file');
}
