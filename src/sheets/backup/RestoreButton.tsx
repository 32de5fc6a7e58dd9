import type { ReactElement } from 'react';
import { Button } from '../../components/Button';

export function RestoreButton(): ReactElement {
  return <Button variant="text" label="Restore from a backup" onPress={() => {}} />;
}
