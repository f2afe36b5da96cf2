import {Button, ErrorNotice, Label} from '../../../components';
import {getFrameStory, isLinkableFrame} from '../../../document';
import {getFontProblems} from '../../../text';
import {useEditor} from '../../editor-context';
import {autoflowWithProgress} from '../text-flow-dialogs';
import {useFrameLayout} from '../text-hooks';
import MissingFontsPanel from './MissingFontsPanel';

const MAX_LISTED_CHARACTER_COUNT = 12;

function listCharacters(characters) {
  return characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
}

/** Says what a frame cannot show as specified: overset text, and missing fonts and characters. */
export default function TextNotices({frame}) {
  const editor = useEditor();
  const layout = useFrameLayout(frame.id);
  if (!layout) return null;
  const {missingFonts, missingCharacters, substitutedCharacters} =
    getFontProblems(layout);
  const story = getFrameStory(editor.getDocument(), frame.id);
  return (
    <>
      {layout.hasOverflow && story.frameIds.at(-1) === frame.id && (
        <ErrorNotice message="Some text does not fit.">
          {isLinkableFrame(frame) && (
            <Button
              variant="flat"
              label="Autoflow"
              onPress={() => autoflowWithProgress(editor, story.id)}
            />
          )}
        </ErrorNotice>
      )}
      {missingFonts.length > 0 && (
        <ErrorNotice message={`Missing font: ${missingFonts.join(', ')}`}>
          <Button
            variant="flat"
            label="Substitute"
            onPress={() => editor.openPanel(MissingFontsPanel)}
          />
        </ErrorNotice>
      )}
      {missingCharacters.length > 0 && (
        <ErrorNotice
          message={`No font has ${listCharacters(missingCharacters)}. Import a font that does.`}
        />
      )}
      {substitutedCharacters.length > 0 && (
        <Label variant="caption">
          Shown in another font: {listCharacters(substitutedCharacters)}
        </Label>
      )}
    </>
  );
}
