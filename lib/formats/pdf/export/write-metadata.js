import {PRESS_PROFILES} from '../../../color';
import {escapeXml, formatXmlElement} from '../../common/xml';
import {formatReference, formatText} from './syntax';

const PRODUCER = 'Deckle';
const PDFX_VERSION = 'PDF/X-4';
const NAMESPACES = {
  'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
  'xmlns:pdf': 'http://ns.adobe.com/pdf/1.3/',
  'xmlns:pdfxid': 'http://www.npes.org/pdfx/ns/id/',
  'xmlns:xmp': 'http://ns.adobe.com/xap/1.0/',
  'xmlns:xmpMM': 'http://ns.adobe.com/xap/1.0/mm/',
};

function formatXmp({title, date, fileId, isPrint}) {
  const properties = {
    'dc:format': 'application/pdf',
    'dc:title': `<rdf:Alt><rdf:li xml:lang="x-default">${escapeXml(title)}</rdf:li></rdf:Alt>`,
    'pdf:Producer': PRODUCER,
    'xmp:CreatorTool': PRODUCER,
    'xmp:CreateDate': date,
    'xmp:ModifyDate': date,
    'xmp:MetadataDate': date,
    'xmpMM:DocumentID': `uuid:${fileId}`,
    'xmpMM:InstanceID': `uuid:${fileId}`,
    'xmpMM:VersionID': '1',
    'xmpMM:RenditionClass': 'default',
    ...(isPrint && {
      'pdf:Trapped': 'False',
      'pdfxid:GTS_PDFXVersion': PDFX_VERSION,
    }),
  };
  const description = formatXmlElement(
    'rdf:Description',
    {'rdf:about': '', ...NAMESPACES},
    Object.entries(properties)
      .map(([name, content]) => `\n${formatXmlElement(name, {}, content)}`)
      .join(''),
  );
  return `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
${description}
</rdf:RDF></x:xmpmeta>
<?xpacket end="r"?>`;
}

/** Writes the information dictionary and its XMP equivalent. Returns their references as `{Info, Metadata}`. */
export function writeMetadata({context, options: {isPrint}, writer}, fileId) {
  const title = context.document.name;
  const date = `${new Date().toISOString().slice(0, 19)}Z`;
  const pdfDate = formatText(`D:${date.replace(/[-:T]/g, '')}`);
  const infoId = writer.addObject({
    Title: formatText(title),
    Creator: formatText(PRODUCER),
    Producer: formatText(PRODUCER),
    CreationDate: pdfDate,
    ModDate: pdfDate,
    ...(isPrint && {
      Trapped: '/False',
      GTS_PDFXVersion: formatText(PDFX_VERSION),
    }),
  });
  const xmpId = writer.addEncodedStream({Type: '/Metadata', Subtype: '/XML'}, [
    new TextEncoder().encode(formatXmp({title, date, fileId, isPrint})),
  ]);
  return {Info: formatReference(infoId), Metadata: formatReference(xmpId)};
}

/** Embeds the press profile, and returns its output intent dictionary. */
export function writeOutputIntent({context, options, writer}) {
  const {bytes, description} = context.colorTransforms.pressProfile;
  const condition = PRESS_PROFILES.find(
    ({fileName}) => fileName === options.profile,
  )?.condition;
  const name = formatText(description || 'Custom');
  return {
    Type: '/OutputIntent',
    S: '/GTS_PDFX',
    OutputConditionIdentifier: formatText(condition ?? 'Custom'),
    RegistryName: condition ? formatText('http://www.color.org') : null,
    OutputCondition: name,
    Info: name,
    DestOutputProfile: formatReference(writer.addStream({N: 4}, bytes)),
  };
}
