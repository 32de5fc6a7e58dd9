import { act, screen } from '@testing-library/react-native';
import { buildBatting, buildGame, buildSession } from '../../test/builders';
import { installModel } from '../../test/coachFakes';
import { openTab, pressControl, renderApp } from '../../test/renderApp';
import { createDevice } from '../../test/testDevice';

afterEach(() => jest.restoreAllMocks());

test('check 10: with the model ready and no network, an answer streams in and refers to the logged stats', async () => {
  const device = await createDevice({
    games: [buildGame({ batting: buildBatting({ ab: 4, h: 2, d2: 1, bb: 1 }) })],
    practiceSessions: [buildSession({ type: 'tee', minutes: 45 })],
  });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  device.rangeDownloader.isOffline = true;
  device.coachModel.pauseAtToken = 6;
  await renderApp(installModel(device));
  await openTab('Coach');
  await pressControl('What should I practise?');

  expect(await screen.findByText('Your AVG for 2026 is .500.')).toBeOnTheScreen();
  expect(screen.queryByText(/Middle tee/)).not.toBeOnTheScreen();
  await act(async () => device.coachModel.resume());
  expect(await screen.findByText('Middle tee.')).toBeOnTheScreen();

  const prompt = device.coachModel.getLastPrompt();
  expect(prompt).toContain('AVG .500, OBP .600, SLG .750, OPS 1.350');
  expect(prompt).toContain('Tee 45');
  expect(prompt).toContain('What should I practise?');
  expect(device.rangeDownloader.downloadRange).not.toHaveBeenCalled();
  expect(fetchSpy).not.toHaveBeenCalled();
});
