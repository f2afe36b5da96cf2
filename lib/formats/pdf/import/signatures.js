import {hasSignature} from '../../../runtime';

// A PDF can have other data before its signature.
const MAX_SIGNATURE_OFFSET = 1024;
const POSTSCRIPT_SIGNATURES = ['%!PS', '\xc5\xd0\xd3\xc6'];
const ILLUSTRATOR_PATTERN =
  /illustrator:Type(>|=")Document|AIPrivateData|AIMetaData|%%Creator: ?Adobe Illustrator|%AI\d+_/;

export function isPostscript(header) {
  return POSTSCRIPT_SIGNATURES.some((signature) =>
    hasSignature(header, signature),
  );
}

export function isPdf(header) {
  const isArchive = hasSignature(header, 'PK');
  return (
    !isArchive &&
    new TextDecoder()
      .decode(header.subarray(0, MAX_SIGNATURE_OFFSET))
      .includes('%PDF-')
  );
}

export function isIllustratorFile(header) {
  return (
    (isPdf(header) || isPostscript(header)) &&
    ILLUSTRATOR_PATTERN.test(new TextDecoder().decode(header))
  );
}
