import { useEffect, type ReactElement } from 'react';
import { createDefaultOptions } from '../../analysis/clipRules';
import type { PickedClip } from '../../storage/services/clipImport';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';
import { ClipOptionsSheet } from './ClipOptionsSheet';

type Props = { clip: PickedClip; onAdded(analysisId: string): void };

/** Owns `clip`: closing the sheet without adding it removes its files. */
export function NewClipSheet({ clip, onAdded }: Props): ReactElement {
  const profile = useActiveProfile();
  const addAnalysis = useAppStore(state => state.addAnalysis);
  const releaseClip = useAppStore(state => state.releaseClip);

  useEffect(() => () => void releaseClip(clip), [clip, releaseClip]);

  return (
    <ClipOptionsSheet
      title="New clip"
      videoName={clip.videoName}
      videoInfo={clip.videoInfo}
      initialOptions={createDefaultOptions(profile, clip.videoInfo)}
      onSubmit={async options => onAdded((await addAnalysis(clip, options)).id)}
    />
  );
}
