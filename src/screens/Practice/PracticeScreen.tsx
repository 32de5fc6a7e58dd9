import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PracticeScreen(): ReactElement {
  return <Screen header={<TabHeader title="Practice" />} />;
}
