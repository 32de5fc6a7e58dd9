import type { ReactElement } from 'react';
import { Sheet } from '../../components/sheet/Sheet';

export function PracticeSheet(): ReactElement {
  return <Sheet title="Log practice" />;
}
