import {
  createScale,
  createTranslation,
  multiplyMatrices,
  toRect,
  transformBounds,
} from '../../../../geometry';
import {REPORT_MESSAGES} from '../messages';
import {decodeText} from '../syntax/text-strings';
import {paintForm} from './forms';
import {Interpreter} from './interpreter';

// The Hidden and NoView flags.
const HIDDEN_FLAGS = 2 | 32;

function isShown(annotation) {
  return (
    !(annotation.getNumber('F') & HIDDEN_FLAGS) &&
    annotation.get('Subtype') !== 'Popup'
  );
}

/** Links and empty form fields show nothing of their own. */
function hasContent(annotation) {
  const subtype = annotation.get('Subtype');
  return subtype === 'Widget'
    ? Boolean(
        decodeText(
          annotation.get('V') ?? annotation.getDictionary('Parent')?.get('V'),
        ),
      )
    : subtype !== 'Link';
}

function findAppearance(annotation) {
  const appearance = annotation.getDictionary('AP')?.getDictionary('N');
  return appearance?.data
    ? appearance
    : appearance?.getStream(annotation.getName('AS'));
}

/** Returns the matrix that fits an appearance into the rectangle of its annotation, or null. */
function getPlacement(annotation, form) {
  const [box, rectangle] = [
    form.getBounds('BBox'),
    annotation.getBounds('Rect'),
  ];
  if (!box || !rectangle) return null;
  const source = toRect(transformBounds(form.getMatrix('Matrix'), box));
  const target = toRect(rectangle);
  return source.width > 0 && source.height > 0
    ? multiplyMatrices(
        createTranslation(target.x, target.y),
        createScale(target.width / source.width, target.height / source.height),
        createTranslation(-source.x, -source.y),
      )
    : null;
}

/** A task that returns the DisplayItems of the stored appearances of comments and form fields. Their actions are never read. */
export function* readAnnotationItems(importer, {dictionary, resources}, state) {
  const scope = new Interpreter(importer, {resources, state});
  scope.beginMarkedContent({
    groups: [{name: 'Comments and form fields', visible: true, locked: false}],
  });
  for (const annotation of dictionary
    .listDictionaries('Annots')
    .filter(isShown)) {
    const form = findAppearance(annotation);
    if (!form && hasContent(annotation))
      importer.addReportEntry(REPORT_MESSAGES.annotation);
    const placement = form && getPlacement(annotation, form);
    if (!placement) continue;
    scope.beginMarkedContent({
      groups: importer.optionalContent.getPath(annotation.get('OC')),
    });
    const formState = {
      ...state,
      matrix: multiplyMatrices(state.matrix, placement),
      blendMode:
        annotation.get('Subtype') === 'Highlight' ? 'multiply' : 'normal',
    };
    yield* importer.recoverFromDamage(
      paintForm(scope, form, formState),
      REPORT_MESSAGES.damagedContent,
    );
    scope.endMarkedContent();
  }
  return scope.items;
}
