import {strToU8, zipSync} from 'fflate';

const NAMESPACE =
  'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const RELATIONSHIPS =
  '<Relationships><Relationship Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/></Relationships>';

/** Returns the bytes of an uncompressed Word document. The arguments are the markup inside its parts. */
export function createDocx(body, {styles = '', numbering = ''} = {}) {
  return zipSync(
    {
      '_rels/.rels': strToU8(RELATIONSHIPS),
      'word/document.xml': strToU8(
        `<w:document ${NAMESPACE}><w:body>${body}</w:body></w:document>`,
      ),
      'word/styles.xml': strToU8(`<w:styles ${NAMESPACE}>${styles}</w:styles>`),
      'word/numbering.xml': strToU8(
        `<w:numbering ${NAMESPACE}>${numbering}</w:numbering>`,
      ),
    },
    {level: 0},
  );
}
