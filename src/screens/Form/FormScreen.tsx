import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function FormScreen(): ReactElement {
  return <Screen header={<TabHeader title="Form" />} />;
}
