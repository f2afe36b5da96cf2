import {LengthField} from '../../../components';
import {MAX_PAGE_SIZE_PX} from '../../../document';
import {useDocumentUnits} from '../../editor-context';

/** A length of type, in points or in a document for the screen in pixels, as it appears at `scale`. */
export default function TypeLengthField({value, scale, onCommit, ...props}) {
  const {unit, dpi} = useDocumentUnits();
  return (
    <LengthField
      unit={unit === 'px' ? 'px' : 'pt'}
      dpi={dpi}
      min={0}
      max={MAX_PAGE_SIZE_PX}
      value={value * scale}
      onCommit={(length) => onCommit(length / scale)}
      {...props}
    />
  );
}
