import {Button, Section} from '../../../components';
import {ShapeFields, useEditor} from '../../../editor';
import {SHAPES} from '../../../geometry';
import {convertToCurves} from '../actions/path-actions';

export default function ShapeSection({layers}) {
  const editor = useEditor();
  const {kind} = layers[0].params;
  return (
    <Section title={SHAPES[kind].label}>
      <ShapeFields kind={kind} layers={layers} />
      <Button
        variant="flat"
        label="Convert to curves"
        onPress={() => convertToCurves(editor, layers)}
      />
    </Section>
  );
}
