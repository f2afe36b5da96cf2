import {ErrorNotice} from '../../components';
import {getFontProblems} from '../../text';
import {useFrameLayout} from './text-hooks';

const MAX_LISTED_CHARACTER_COUNT = 8;

function usesSubsetFont({lines}) {
  return lines.some(({pieces}) =>
    pieces.some(({style}) => style.font.face.isSubset),
  );
}

/** Names the characters of a frame that the embedded font of an imported file lacks. */
export default function SubsetFontNotice({frameId}) {
  const layout = useFrameLayout(frameId);
  const characters =
    layout && usesSubsetFont(layout)
      ? getFontProblems(layout).substitutedCharacters
      : [];
  if (characters.length === 0) return null;
  const characterList = characters
    .slice(0, MAX_LISTED_CHARACTER_COUNT)
    .join(' ');
  return (
    <ErrorNotice
      message={`The font from the file has no ${characterList}, so another font is used there.`}
    />
  );
}
