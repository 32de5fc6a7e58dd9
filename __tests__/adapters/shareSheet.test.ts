import Share from 'react-native-share';

import { shareSheet } from '../../src/adapters/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('reports a chosen target as shared', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: 'OK' });
  expect(await shareSheet.shareFile('/cache/strip.png', 'image/png')).toBe('shared');
});

it('reports a dismissed sheet as cancelled', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  });
  expect(await shareSheet.shareFile('/cache/strip.png', 'image/png')).toBe('cancelled');
});
