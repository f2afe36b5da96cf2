import {
  decodeXml,
  formatXmlElement,
  getTextContent,
  parseXml,
} from '../../lib/formats/common/xml';

it('keeps text and elements in document order', async () => {
  const root = await parseXml('<w:p>a<w:b>&lt;b</w:b><![CDATA[&c]]></w:p>');

  expect([root.name, getTextContent(root)]).toEqual(['p', 'a<b&c']);
});

it('expands a declared entity that holds markup', async () => {
  const root = await parseXml(
    `<!DOCTYPE a [<!ENTITY size "5"><!ENTITY b "<b size='&size;'/>">]><a>&b;</a>`,
  );

  expect(root.children[0].attributes.size).toBe('5');
});

it('leaves an external entity empty', async () => {
  const root = await parseXml(
    '<!DOCTYPE a [<!ENTITY notes SYSTEM "notes.txt">]><a>[&notes;]</a>',
  );

  expect(getTextContent(root)).toBe('[]');
});

it('refuses entities that expand past the limit', async () => {
  const declarations = Array.from(
    {length: 12},
    (_, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`,
  );

  await expect(
    parseXml(
      `<!DOCTYPE a [<!ENTITY e0 "text">${declarations.join('')}]><a>&e12;</a>`,
    ),
  ).rejects.toThrow('The limit is 10,000,000.');
});

it('refuses nesting past the limit', async () => {
  await expect(parseXml('<a>'.repeat(300))).rejects.toThrow(
    'The limit is 256.',
  );
});

it('refuses a truncated document', async () => {
  await expect(parseXml('<a><b>')).rejects.toThrow('Could not read this file');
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
])('decodes %s', async (encoding, bytes) => {
  expect(getTextContent(await parseXml(decodeXml(new Uint8Array(bytes))))).toBe(
    'é',
  );
});

it('escapes attribute values', () => {
  expect(formatXmlElement('a', {name: '<a>&"\u0000', id: null})).toBe(
    '<a name="&lt;a&gt;&amp;&quot;"/>',
  );
});
