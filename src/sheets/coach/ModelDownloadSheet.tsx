import { useEffect, type ReactElement } from 'react';
import { formatByteSize, GEMMA_NOTICE } from '../../coach/downloadText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useAppStore } from '../../store/useAppStore';
import { DownloadActions } from './DownloadActions';
import { DownloadProgress } from './DownloadProgress';
import { FactList, type Fact } from './FactList';

const FACTS: Fact[] = [
  {
    icon: 'wifi',
    title: 'Use Wi-Fi if you can',
    caption: 'It’s a big file, and mobile data may cost you.',
  },
  {
    icon: 'download',
    title: 'Download it once',
    caption: 'After that, it works with no connection.',
  },
  {
    icon: 'phone',
    title: 'Best on a recent phone',
    caption: 'It uses about 2.5 GB of memory.',
  },
];

export function ModelDownloadSheet(): ReactElement {
  const closeSheet = useCloseSheet();
  const modelState = useAppStore(state => state.settings.modelState);
  const size = formatByteSize(useAppStore(state => state.modelSizeBytes));
  const startModelDownload = useAppStore(state => state.startModelDownload);
  const hasStarted = modelState !== 'absent';

  useEffect(() => {
    if (modelState === 'ready') closeSheet();
  }, [modelState, closeSheet]);

  return (
    <Sheet
      title="Download your coach"
      subtitle={`Gemma 2 by Google · ${size}`}
      footer={
        hasStarted ? (
          <DownloadActions />
        ) : (
          <Button icon="download" label={`Download ${size}`} onPress={startModelDownload} />
        )
      }
    >
      {hasStarted ? (
        <>
          <DownloadProgress />
          {modelState === 'downloading' && (
            <AppText variant="caption" color="textSecondary">
              You can close this and use the other tabs. Keep the app open until the download
              finishes.
            </AppText>
          )}
        </>
      ) : (
        <>
          <FactList facts={FACTS} />
          <AppText variant="caption" color="textSecondary">
            {GEMMA_NOTICE} By downloading it you agree to those terms and to the Gemma Prohibited
            Use Policy at ai.google.dev/gemma/prohibited_use_policy.
          </AppText>
        </>
      )}
    </Sheet>
  );
}
