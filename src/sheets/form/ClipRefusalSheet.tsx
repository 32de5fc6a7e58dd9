import type { ReactElement } from 'react';
import { MAX_CLIP_SECONDS, formatSeconds } from '../../analysis/clipRules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import type { ClipRefusal } from '../../storage/services/clipImport';

type Props = { refusal: ClipRefusal; onPickAgain(): void };

function describeRefusal(refusal: ClipRefusal): { title: string; message: string; advice: string } {
  switch (refusal.outcome) {
    case 'tooLong':
      return {
        title: 'That clip is too long',
        message: `It runs ${formatSeconds(refusal.durationMs)}, and the limit is ${MAX_CLIP_SECONDS} s.`,
        advice:
          'To trim it, open it in your photo app, tap Edit, and drag the ends in around one swing or pitch. Then choose it again.',
      };
    case 'storageFull':
      return {
        title: 'Not enough storage',
        message: 'Your phone doesn’t have room for this clip.',
        advice: 'Free some space, for example by deleting old clips, then choose it again.',
      };
    case 'unreadable':
      return {
        title: 'That file didn’t open',
        message: 'It isn’t a video that this phone can read.',
        advice:
          'Choose a clip filmed with your phone’s camera. If it’s kept in the cloud, download it first.',
      };
  }
}

export function ClipRefusalSheet({ refusal, onPickAgain }: Props): ReactElement {
  const closeSheet = useCloseSheet();
  const { title, message, advice } = describeRefusal(refusal);

  function pickAgain(): void {
    closeSheet();
    onPickAgain();
  }

  return (
    <Sheet
      title={title}
      footer={<Button label="Choose a video" icon="video" onPress={pickAgain} />}
    >
      <AppText variant="bodyStrong">{message}</AppText>
      <AppText color="textSecondary">{advice}</AppText>
    </Sheet>
  );
}
