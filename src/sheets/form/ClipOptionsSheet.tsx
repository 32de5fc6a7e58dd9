import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_LABELS, LOW_FRAME_RATE_MESSAGE } from '../../analysis/analysisText';
import { getFrameRate, getWristSide, hasLowFrameRate } from '../../analysis/clipRules';
import { DEFAULT_CROP } from '../../analysis/cropEditing';
import {
  ANALYSIS_KINDS,
  SLOW_MOTION_FACTORS,
  WRIST_SIDES,
  type AnalysisOptions,
  type TimeRange,
} from '../../analysis/types';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { RowText } from '../../components/RowText';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { Toggle } from '../../components/Toggle';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDraft } from '../../components/useDraft';
import type { VideoInfo } from '../../platform/VideoDecoder';
import { useActiveProfile } from '../../store/useAppStore';
import { usePlayerSubtitle } from '../../store/usePlayerSubtitle';
import { spacing } from '../../theme/measures';
import { ClipStill } from './ClipStill';
import { SlowedRangeFields } from './SlowedRangeFields';

type Props = {
  title: string;
  videoName: string;
  videoInfo: VideoInfo;
  initialOptions: AnalysisOptions;
  onSubmit(options: AnalysisOptions): Promise<void>;
};

/** Keyed by the lead wrist, which is the opposite of the batting side. */
const BATTING_SIDE_LABELS = { left: 'Right-handed', right: 'Left-handed' };

export function ClipOptionsSheet(props: Props): ReactElement {
  const { title, videoName, videoInfo, initialOptions, onSubmit } = props;
  const closeSheet = useCloseSheet();
  const profile = useActiveProfile();
  const subtitle = usePlayerSubtitle();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const { draft, updateDraft, hasEdits } = useDraft(() => initialOptions);
  const [stillTimeMs, setStillTimeMs] = useState(() => {
    const { startMs = 0, endMs = videoInfo.durationMs } = initialOptions.range ?? {};
    return (startMs + endMs) / 2;
  });
  const { kind, slowMotionFactor, crop } = draft;

  function changeRange(range: TimeRange, changedMs: number): void {
    updateDraft({ range });
    setStillTimeMs(changedMs);
  }

  async function submitOptions(): Promise<void> {
    await onSubmit({ ...draft, range: slowMotionFactor === 1 ? null : draft.range });
    if (hasLowFrameRate({ fps: getFrameRate(videoInfo), slowMotionFactor })) {
      showToast('info', LOW_FRAME_RATE_MESSAGE);
    }
    closeSheet();
  }

  return (
    <Sheet
      title={title}
      size="full"
      hasUnsavedEdits={hasEdits}
      subtitle={subtitle}
      isLocked={isRunning}
      errorMessage={errorMessage}
      scrollResetKey={slowMotionFactor}
      footer={
        <Button label={`Analyse ${kind}`} isBusy={isRunning} onPress={() => run(submitOptions)} />
      }
    >
      <ClipStill
        videoName={videoName}
        videoInfo={videoInfo}
        timeMs={stillTimeMs}
        crop={crop}
        onCropChange={nextCrop => updateDraft({ crop: nextCrop })}
      />
      {slowMotionFactor > 1 && (
        <SlowedRangeFields
          timestampsMs={videoInfo.frameTimestampsMs}
          range={draft.range}
          onChange={changeRange}
        />
      )}
      <View style={styles.framing}>
        <RowText
          title="Frame the player"
          caption={
            crop
              ? 'Drag the box and its corners around the whole body, with room to move.'
              : 'Use this when other people are in the picture.'
          }
        />
        <Toggle
          label="Frame the player"
          value={crop !== null}
          onChange={isOn => updateDraft({ crop: isOn ? DEFAULT_CROP : null })}
        />
      </View>
      <ChipGroup
        label="What’s in the clip"
        options={ANALYSIS_KINDS}
        value={kind}
        getLabel={option => KIND_LABELS[option]}
        onChange={option =>
          option !== kind && updateDraft({ kind: option, wristSide: getWristSide(profile, option) })
        }
      />
      {kind === 'swing' && profile.bats === 'S' && (
        <ChipGroup
          label="Batting side in this clip"
          options={WRIST_SIDES}
          value={draft.wristSide}
          getLabel={side => BATTING_SIDE_LABELS[side]}
          onChange={wristSide => updateDraft({ wristSide })}
        />
      )}
      <ChipGroup
        label="Filming speed"
        options={SLOW_MOTION_FACTORS}
        value={slowMotionFactor}
        getLabel={factor => (factor === 1 ? 'Normal' : `${factor}× slow`)}
        onChange={factor => updateDraft({ slowMotionFactor: factor })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  framing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
