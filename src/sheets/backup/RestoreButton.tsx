import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useImport } from './useImport';

export function RestoreButton(): ReactElement {
  const { startImport, isReading } = useImport();
  return (
    <Button variant="text" label="Restore from a backup" isBusy={isReading} onPress={startImport} />
  );
}
