import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDeviceWithClips } from './formBuilders';
import { openTab, pressControl, renderApp } from './renderApp';
import { mockStripExport } from './svgExport';

export async function pickClip() {
  await openTab('Form');
  await pressControl('Add a clip');
}

export async function analyzeClip() {
  await pickClip();
  await pressControl('Analyse swing');
}

export async function openNewestClip() {
  await openTab('Form');
  const [card] = await screen.findAllByRole('button', { name: /^(Swing|Pitch), / });
  await act(async () => fireEvent.press(card));
  await waitFor(() => expect(screen.queryByLabelText('Opening the clip')).not.toBeOnTheScreen());
}

/** Renders the app with one or several clips from `buildClip`, and opens the newest. */
export async function openClip(clips, options = {}) {
  const device = await renderApp(await createDeviceWithClips([clips].flat(), options));
  await openNewestClip();
  return device;
}

export function waitForStrip() {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: 'Save to photos' })).toBeEnabled(),
  );
}

/** Resolves with the mock of the strip's export, once the strip can be saved. */
export async function openSequenceSheet() {
  await pressControl('Sequence photo');
  await waitForStrip();
  return mockStripExport();
}

/** Performs a screen reader's action on the control with this accessible name. */
export async function performAction(
  name: string | RegExp,
  actionName: string,
  role = 'adjustable',
) {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** The stage is hidden from screen readers, and so are the screens under the current one. */
const queryStageParts = (testId: string) =>
  screen.queryAllByTestId(testId, { includeHiddenElements: true });

export const getStagePart = (testId: string) => queryStageParts(testId).at(-1) ?? null;
export const getSkeletonPath = () => getStagePart('skeleton').props.d;
export const getVideoSeconds = (index = 0) => queryStageParts('video')[index].props.positionSeconds;
