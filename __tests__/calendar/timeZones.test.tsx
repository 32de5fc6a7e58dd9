import { act, screen } from '@testing-library/react-native';
import { getMsUntilMidnight } from '../../src/calendar/calendarDate';
import { getStreaks } from '../../src/practice/practiceStats';
import { buildBackupText, importText } from '../../test/backupFiles';
import { buildBatting, buildGame, buildSession } from '../../test/builders';
import { openTab, pressControl, renderAppWith } from '../../test/renderApp';
import { createDevice, launchStore } from '../../test/testDevice';

const MS_PER_HOUR = 3_600_000;

const buildSessionsOn = (dates: string[]) => dates.map(date => buildSession({ date }));

describe.each([
  ['America/Los_Angeles', 420],
  ['Asia/Tokyo', -540],
  ['Pacific/Auckland', -720],
])('in %s', (timeZone, juneOffsetMinutes) => {
  beforeAll(() => setTimeZone(timeZone));
  afterEach(() => jest.useRealTimers());

  test('the time zone is in effect', () => {
    expect(new Date('2026-06-06T12:00:00Z').getTimezoneOffset()).toBe(juneOffsetMinutes);
  });

  test.each([
    [['2026-03-07', '2026-03-08', '2026-03-09']],
    [['2026-04-04', '2026-04-05', '2026-04-06']],
    [['2026-09-26', '2026-09-27', '2026-09-28']],
    [['2026-10-31', '2026-11-01', '2026-11-02']],
  ])('a streak holds across a clock change on %j', async dates => {
    const device = await createDevice({
      localTime: `${dates[2]}T00:30:00`,
      practiceSessions: buildSessionsOn(dates),
    });
    const { practiceSessions, today } = (await launchStore(device)).getState();

    expect(getStreaks(practiceSessions, today)).toEqual({ current: 3, longest: 3 });
  });

  test.each(['00:30', '19:30'])('a session logged at %s has the local date', async time => {
    const device = await renderAppWith({ localTime: `2026-06-06T${time}:00` });
    await pressControl('Log practice');
    await pressControl('Save practice');

    expect(await device.database.query('SELECT date FROM practiceSessions')).toEqual([
      { date: '2026-06-06' },
    ]);
  });

  test.each(['00:30', '19:30'])('a game added at %s has the local date', async time => {
    const device = await renderAppWith({ localTime: `2026-06-06T${time}:00` });
    await pressControl('Add your first game');
    await pressControl('Increase plate appearances');
    await pressControl('Save game');

    expect(await device.database.query('SELECT date FROM games')).toEqual([{ date: '2026-06-06' }]);
  });

  test('a game on 1 January is in the season of that year', async () => {
    await renderAppWith({ games: [buildGame({ date: '2026-01-01' })] });
    await openTab('Games');

    expect(screen.getByRole('heading', { name: '2026' })).toBeOnTheScreen();
  });

  test('Sunday and Monday are in different weeks, on Home and in the chart', async () => {
    await renderAppWith({
      localTime: '2026-06-08T08:00:00',
      practiceSessions: [
        buildSession({ date: '2026-06-07', minutes: 30 }),
        buildSession({ date: '2026-06-08', minutes: 45 }),
      ],
    });
    expect(screen.getByLabelText('This week: 45 min')).toBeOnTheScreen();
    await openTab('Practice');

    expect(screen.getByLabelText('This week: 45 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Jun to 7 Jun: 30 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });

  test('the week and the streak roll over on return to the foreground', async () => {
    const device = await renderAppWith({
      localTime: '2026-06-07T20:00:00',
      practiceSessions: buildSessionsOn(['2026-06-06']),
    });
    device.clock.setTime('2026-06-08T07:00:00');
    await act(async () => device.appLifecycle.setForeground(true));

    expect(screen.getByLabelText('This week: 0 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Practice streak: 0 days')).toBeOnTheScreen();
  });

  test('the week and the streak roll over at midnight', async () => {
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
    const device = await renderAppWith({
      localTime: '2026-06-07T23:59:00',
      practiceSessions: buildSessionsOn(['2026-06-06']),
    });
    expect(screen.getByLabelText('Practice streak: 1 day')).toBeOnTheScreen();
    device.clock.setTime('2026-06-08T00:00:00');
    await act(async () => jest.advanceTimersByTime(60_000));

    expect(screen.getByLabelText('This week: 0 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Practice streak: 0 days')).toBeOnTheScreen();
  });

  test.each(['00:30', '19:30'])('an export at %s has the local date in its name', async time => {
    const device = await createDevice({ localTime: `2026-06-06T${time}:00` });
    await (await launchStore(device)).getState().exportData();

    expect(device.shareSheet.sharedFiles[0].path).toMatch(/\/inningbook-2026-06-06\.json$/);
  });

  test.each([
    ['creation times', ['2026-06-06T20:00:00+09:00', '2026-06-06T12:00:00Z']],
    ['file order', [undefined, undefined]],
  ])('an imported doubleheader keeps its order by %s', async (_, [firstTime, secondTime]) => {
    const games = [
      buildGame({ id: 'z', createdAt: firstTime, batting: buildBatting({ ab: 3, h: 0 }) }),
      buildGame({ id: 'a', createdAt: secondTime, batting: buildBatting({ ab: 3, h: 3 }) }),
    ];
    const device = await createDevice();
    const store = await launchStore(device);
    await importText(device, store, buildBackupText({ games }));

    const hitCountsLatestFirst = store.getState().games.map(game => game.batting.h);
    expect(hitCountsLatestFirst).toEqual([3, 0]);
  });
});

test('midnight is 23 hours away at the start of the short day in Los Angeles', () => {
  setTimeZone('America/Los_Angeles');

  expect(getMsUntilMidnight(new Date('2026-03-08T00:00:00'))).toBe(23 * MS_PER_HOUR);
});
