import {Button, Row, Section} from '../../../components';
import {Panel, PropertiesPanel, useEditor} from '../../../editor';
import {COLOR_ADJUSTMENTS, FILTERS} from '../../../render';
import CompareButton from './CompareButton';
import {addAdjustment} from './add-adjustment';

const SECTIONS = {Adjustments: COLOR_ADJUSTMENTS, 'Live filters': FILTERS};

const styles = {
  button: {
    flexGrow: 1,
    flexBasis: '45%',
    justifyContent: 'flex-start',
    paddingHorizontal: 10,
  },
};

export default function AdjustmentsPanel() {
  const editor = useEditor();
  return (
    <Panel title="Adjust" actions={<CompareButton />}>
      {Object.entries(SECTIONS).map(([title, adjustments]) => (
        <Section key={title} title={title}>
          <Row wraps>
            {Object.entries(adjustments).map(([kind, {label, icon}]) => (
              <Button
                key={kind}
                variant="flat"
                label={label}
                icon={icon}
                onPress={() =>
                  addAdjustment(editor, kind) &&
                  editor.openPanel(PropertiesPanel)
                }
                style={styles.button}
              />
            ))}
          </Row>
        </Section>
      ))}
    </Panel>
  );
}
