import {useState} from 'react';

import {SegmentedControl} from '../../components';
import Panel from '../panels/Panel';
import DocumentColorSettings from './DocumentColorSettings';
import SwatchList from './SwatchList';

const TAB_OPTIONS = [
  {value: 'document', label: 'Document'},
  {value: 'swatches', label: 'Swatches'},
];

export default function ColorPanel() {
  const [tabName, setTabName] = useState('document');
  return (
    <Panel title="Color">
      <SegmentedControl
        value={tabName}
        options={TAB_OPTIONS}
        onChange={setTabName}
      />
      {tabName === 'document' ? <DocumentColorSettings /> : <SwatchList />}
    </Panel>
  );
}
