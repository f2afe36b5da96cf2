import {
  decodeXml,
  formatXmlElement,
  getTextContent,
  parseXmlSync,
} from '../../lib/formats/shared/xml';

it('keeps text and elements in document order', () => {
  const root = parseXmlSync('<w:p>a<w:b>&lt;b</w:b><![CDATA[&c]]></w:p>');

  expect([root.name, getTextContent(root)]).toEqual(['p', 'a<b&c']);
});

it('expands a declared entity that holds markup', () => {
  const root = parseXmlSync(
    `<!DOCTYPE a [<!ENTITY size "5"><!ENTITY b "<b size='&size;'/>">]><a>&b;</a>`,
  );

  expect(root.children[0].attributes.size).toBe('5');
});

it('leaves an external entity empty', () => {
  const root = parseXmlSync(
    '<!DOCTYPE a [<!ENTITY notes SYSTEM "notes.txt">]><a>[&notes;]</a>',
  );

  expect(getTextContent(root)).toBe('[]');
});

it('refuses entities that expand past the limit', () => {
  const declarations = Array.from(
    {length: 12},
    (_, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`,
  );

  expect(() =>
    parseXmlSync(
      `<!DOCTYPE a [<!ENTITY e0 "text">${declarations.join('')}]><a>&e12;</a>`,
    ),
  ).toThrow('The limit is 10,000,000.');
});

it('refuses nesting past the limit', () => {
  expect(() => parseXmlSync('<a>'.repeat(300))).toThrow('The limit is 256.');
});

it('refuses a truncated document', () => {
  expect(() => parseXmlSync('<a><b>')).toThrow('Could not read this file');
});

it.each([
  ['UTF-16', Buffer.from('\ufeff<a>é</a>', 'utf16le')],
  [
    'Latin-1',
    Buffer.from(
      '<?xml version="1.0" encoding="ISO-8859-1"?><a>é</a>',
      'latin1',
    ),
  ],
])('decodes %s', (encoding, bytes) => {
  expect(getTextContent(parseXmlSync(decodeXml(new Uint8Array(bytes))))).toBe(
    'é',
  );
});

it('escapes attribute values', () => {
  expect(formatXmlElement('a', {name: '<a>&"\u0000', id: null})).toBe(
    '<a name="&lt;a&gt;&amp;&quot;"/>',
  );
});
