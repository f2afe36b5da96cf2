import {hasImportedAppearance} from '../../document';
import {getTextEngine} from '../../render';
import {getFontProblems} from '../../text';
import {checkInks} from './check-inks';

const MAX_LISTED_CHARACTER_COUNT = 12;

/** A task that finds overset text, missing fonts and characters, and text with too much ink. */
export function* checkText(context, {layer, pageIndex}, inkLimit) {
  if (layer.type !== 'text' || hasImportedAppearance(layer)) return [];
  const layout = yield* getTextEngine(context).layOutFrame(layer.id, pageIndex);
  const {frameIds} = context.document.stories.get(layer.params.storyId);
  const {missingFonts, missingCharacters} = getFontProblems(layout);
  const formats = new Set();
  layout.lines.forEach(({pieces}) =>
    pieces.forEach(({style}) => formats.add(style.format)),
  );
  return [
    layout.hasOverflow &&
      layer.id === frameIds[frameIds.length - 1] &&
      'Text is overset: it does not fit in its frame, and the rest will not print. Enlarge the frame or link another.',
    ...missingFonts.map(
      (family) =>
        `The font “${family}” is missing, so another takes its place. Import it, or choose a font.`,
    ),
    missingCharacters.length > 0 &&
      `No font has the characters ${missingCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ')}, so they print as boxes. Import a font that has them.`,
    ...checkInks(context, [...formats], inkLimit),
  ].filter(Boolean);
}
