import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { NotebookArt } from '../../components/art/NotebookArt';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PhotoFrame } from '../../components/PhotoFrame';
import { ThemePicker } from '../../components/ThemePicker';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDraft } from '../../components/useDraft';
import { createProfileDraft, parseProfileDraft } from '../../profiles/profileDraft';
import { ProfileFields } from '../../sheets/profile/ProfileFields';
import { useAppStore } from '../../store/useAppStore';
import { hasErrors } from '../../text/fieldErrors';
import { spacing } from '../../theme/measures';
import { StepLayout } from './StepLayout';
import { WelcomeStep } from './WelcomeStep';

type Step = 'welcome' | 'profile' | 'theme';

/** Shown whenever there is no profile. After the last profile is deleted, it starts at the profile step. */
export function OnboardingScreen(): ReactElement {
  const isReturningUser = useAppStore(state => state.preferences.onboardingDone);
  const units = useAppStore(state => state.settings.units);
  const addProfile = useAppStore(state => state.addProfile);
  const [step, setStep] = useState<Step>(isReturningUser ? 'profile' : 'welcome');
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const { draft, updateDraft } = useDraft(() => createProfileDraft());
  const { run, isRunning, errorMessage } = useAsyncAction();
  const { input, errors } = parseProfileDraft(draft, units);

  if (step === 'welcome') return <WelcomeStep onContinue={() => setStep('profile')} />;

  if (step === 'profile') {
    return (
      <StepLayout
        key={step}
        stepNumber={2}
        title="Who’s playing?"
        subtitle="You can add more players later"
        onBack={() => setStep('welcome')}
        footer={
          <Button
            label="Continue"
            onPress={() => (hasErrors(errors) ? setAreErrorsShown(true) : setStep('theme'))}
          />
        }
      >
        <ProfileFields
          draft={draft}
          errors={areErrorsShown ? errors : {}}
          units={units}
          onChange={updateDraft}
        />
      </StepLayout>
    );
  }

  return (
    <StepLayout
      key={step}
      stepNumber={3}
      title="Day or night game?"
      subtitle="Pick how your pages look"
      onBack={() => setStep('profile')}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label="Open my notebook"
            isBusy={isRunning}
            onPress={() => run(() => addProfile(input))}
          />
        </>
      }
    >
      <ThemePicker />
      <PhotoFrame
        aspectRatio={1.3}
        tilt="right"
        style={styles.photo}
        caption={
          <AppText variant="scriptLarge" align="center">
            {input.name}’s notebook
          </AppText>
        }
      >
        <NotebookArt size={150} />
      </PhotoFrame>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', width: 260, marginTop: spacing.xl },
});
