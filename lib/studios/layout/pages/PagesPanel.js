import {useState} from 'react';

import {SegmentedControl} from '../../../components';
import {Panel} from '../../../editor';
import MasterList from './MasterList';
import PageControls from './PageControls';
import PageSetup from './PageSetup';

const TABS = [
  {value: 'arrange', label: 'Arrange', Component: PageControls},
  {value: 'masters', label: 'Masters', Component: MasterList},
  {value: 'setup', label: 'Setup', Component: PageSetup},
];

export default function PagesPanel() {
  const [tab, setTab] = useState('arrange');
  const {Component} = TABS.find(({value}) => value === tab);
  return (
    <Panel title="Pages">
      <SegmentedControl value={tab} options={TABS} onChange={setTab} />
      <Component />
    </Panel>
  );
}
