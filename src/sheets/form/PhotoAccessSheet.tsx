import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppStore } from '../../store/useAppStore';

const EXPLANATIONS = {
  pick: 'Inningbook needs access to your photo library to open the video that you choose. It’s analysed on this phone and never uploaded.',
  save: 'Inningbook needs access to your photo library to save the sequence photo there. You can still share it without access.',
};

const describeError = (): string =>
  'Settings didn’t open. Open your phone’s Settings yourself, and look for Inningbook.';

export function PhotoAccessSheet({ purpose }: { purpose: 'pick' | 'save' }): ReactElement {
  const closeSheet = useCloseSheet();
  const openSystemSettings = useAppStore(state => state.openSystemSettings);
  const { run, errorMessage } = useAsyncAction(describeError);
  return (
    <Sheet
      title="Allow photo access"
      errorMessage={errorMessage}
      footer={
        <>
          <Button
            label="Open settings"
            onPress={() => run(() => openSystemSettings().then(closeSheet))}
          />
          <Button variant="secondary" label="Not now" onPress={closeSheet} />
        </>
      }
    >
      <AppText color="textSecondary">{EXPLANATIONS[purpose]}</AppText>
    </Sheet>
  );
}
