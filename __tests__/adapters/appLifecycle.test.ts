import { AppState } from 'react-native';

import { appLifecycle } from '../../src/adapters/appLifecycle';

function recordNotifications(states) {
  const notifications = [];
  appLifecycle.subscribe(isForeground => notifications.push(isForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  states.forEach(state => emitState(state));
  return notifications;
}

it('reports a move to the background and back once each', () => {
  expect(recordNotifications(['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

it('reports nothing for a system prompt over the app', () => {
  expect(recordNotifications(['inactive', 'active'])).toEqual([]);
});
