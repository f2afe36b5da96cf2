import {
  Button,
  IconButton,
  LengthField,
  Row,
  Section,
  Select,
} from '../../../components';
import {MAX_PAGE_SIZE_PX} from '../../../document';
import {useDocumentUnits} from '../../editor-context';
import FieldGrid from './FieldGrid';

const NEW_STOP_DISTANCE_EMS = 6;
const ALIGNMENT_OPTIONS = [
  {value: 'left', label: 'Left'},
  {value: 'center', label: 'Center'},
  {value: 'right', label: 'Right'},
  {value: 'decimal', label: 'Decimal'},
];
const LEADER_OPTIONS = [
  {value: '', label: 'No leader'},
  {value: '.', label: 'Dots'},
  {value: '-', label: 'Dashes'},
  {value: '_', label: 'Line'},
];

export default function TabStopList({
  format: {tabStops, fontSize},
  scale,
  onChange,
}) {
  const units = useDocumentUnits();
  const setStops = (stops) =>
    onChange({
      tabStops: stops.sort((first, second) => first.position - second.position),
    });
  const addStop = () =>
    setStops([
      ...tabStops,
      {
        position:
          (tabStops.at(-1)?.position ?? 0) + NEW_STOP_DISTANCE_EMS * fontSize,
        alignment: 'left',
        leader: '',
      },
    ]);

  function renderStop(stop, index) {
    const label = `Tab ${index + 1}`;
    const otherStops = tabStops.filter((candidate) => candidate !== stop);
    const updateStop = (fields) =>
      setStops([...otherStops, {...stop, ...fields}]);
    return (
      <Section key={label}>
        <Row>
          <LengthField
            {...units}
            label={label}
            min={0}
            max={MAX_PAGE_SIZE_PX}
            value={stop.position * scale}
            onCommit={(position) => updateStop({position: position / scale})}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Delete tab ${index + 1}`}
            onPress={() => setStops(otherStops)}
          />
        </Row>
        <FieldGrid>
          <Select
            label={`${label} alignment`}
            value={stop.alignment}
            options={ALIGNMENT_OPTIONS}
            onChange={(alignment) => updateStop({alignment})}
          />
          <Select
            label={`${label} leader`}
            value={stop.leader ?? ''}
            options={LEADER_OPTIONS}
            onChange={(leader) => updateStop({leader})}
          />
        </FieldGrid>
      </Section>
    );
  }

  return (
    <Section title="Tab stops">
      {tabStops.map(renderStop)}
      <Button
        variant="flat"
        icon="plus"
        label="Add tab stop"
        onPress={addStop}
      />
    </Section>
  );
}
