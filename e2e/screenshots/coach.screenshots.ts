import { getPhoneText, startModelDownload, waitForCoach } from '../coach';
import { test } from '../fixtures';
import {
  clickPanelControl,
  completeOnboarding,
  enterText,
  getControl,
  loadSampleCareer,
  openTab,
  pressControl,
  waitForSheetsToClose,
} from '../preview';
import { captureState } from './capture';

const SLOW_STEP = { timeout: 120_000 };

test('coach download', async ({ page }) => {
  await completeOnboarding(page, { name: 'María-José 山田太郎 Featherstone' });
  await openTab(page, 'Coach');
  await captureState(page, 'coach-setup');
  await pressControl(page, 'Set up the coach');
  await captureState(page, 'coach-download-sheet');
  await pressControl(page, 'Download 1.5 GB');
  await getPhoneText(page, /^[2-9]\d%$/).waitFor();
  await clickPanelControl(page, 'Download stalls');
  await captureState(page, 'coach-downloading');
  await clickPanelControl(page, 'Offline');
  await clickPanelControl(page, 'Download stalls');
  await pressControl(page, 'Close');
  await waitForSheetsToClose(page);
  await captureState(page, 'coach-offline');
  await pressControl(page, 'Pause');
  await captureState(page, 'coach-paused');
  await pressControl(page, 'Cancel download');
  await captureState(page, 'coach-cancel-download');
  await pressControl(page, 'Keep it');
  await clickPanelControl(page, 'Offline');
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, 'Resume');
  await captureState(page, 'coach-storage-full');
  await clickPanelControl(page, 'Storage full');
  await clickPanelControl(page, 'Model server answers 500');
  await pressControl(page, 'Try again');
  await getPhoneText(page, /error 500/).waitFor();
  await captureState(page, 'coach-server-error');
  await clickPanelControl(page, 'Model server answers 500');
  await clickPanelControl(page, 'Model fails to load');
  await pressControl(page, 'Try again');
  await getPhoneText(page, /The coach couldn’t start/).waitFor(SLOW_STEP);
  await captureState(page, 'coach-load-failure');
  await clickPanelControl(page, 'Model fails to load');
  await pressControl(page, 'Try again');
  await captureState(page, 'coach-empty');
  await enterText(
    page,
    'Ask your coach',
    '外角の変化球が打てません。¿Qué debería practicar mañana?',
  );
  await pressControl(page, 'Send');
  await getControl(page, 'What the coach saw').waitFor();
  await enterText(page, 'Ask your coach', 'How do I hit a curve? '.repeat(12));
  await captureState(page, 'coach-no-records');
  await pressControl(page, 'Clear chat');
  await captureState(page, 'coach-clear');
});

test('coach chat', async ({ page }) => {
  await loadSampleCareer(page);
  await startModelDownload(page);
  await waitForCoach(page);
  await pressControl(page, 'What should I practise?');
  await getControl(page, 'What the coach saw').waitFor();
  await captureState(page, 'coach-answer');
  await pressControl(page, 'What the coach saw');
  await captureState(page, 'coach-context');
  await pressControl(page, 'Close');
  await clickPanelControl(page, 'Answers fail midway');
  await pressControl(page, 'What to focus on next game?');
  await getControl(page, 'Try again').waitFor();
  await captureState(page, 'coach-answer-failure');
  await clickPanelControl(page, 'Answers fail midway');
  await clickPanelControl(page, 'Answers stall');
  await pressControl(page, 'Try again');
  await getPhoneText(page, 'Reading your notebook…').waitFor();
  await captureState(page, 'coach-thinking');
});
