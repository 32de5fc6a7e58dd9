import { chooseFile } from '../browserFileDialogs';
import { renderSampleClip } from '../pose/sampleClip';

const CLIP_SOURCES: Record<string, () => Promise<Blob | null>> = {
  'Sample swing': () => renderSampleClip({ kind: 'swing' }),
  'Sample pitch': () => renderSampleClip({ kind: 'pitch' }),
  'Choose a video file': () => chooseFile('video/*'),
  Cancel: async () => null,
};

const DIALOG_STYLE = 'width: 240px; padding: 20px; border: 0; border-radius: 14px';

/** Stands in for the phone's video picker. Resolves with `null` when the user cancels. */
export function chooseClip(): Promise<Blob | null> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Video picker';
  dialog.style.cssText = DIALOG_STYLE;
  dialog.innerHTML = `
    <strong>Video picker</strong>
    <p>The samples are drawings. A file of your own stays in this browser, which may not decode HEVC.</p>
    <form method="dialog">
      ${Object.keys(CLIP_SOURCES)
        .map(label => `<button value="${label}">${label}</button>`)
        .join('')}
    </form>`;
  document.body.append(dialog);
  dialog.showModal();
  const phone = document.getElementById('phone')?.getBoundingClientRect();
  if (phone) dialog.style.marginLeft = `${phone.x + (phone.width - dialog.offsetWidth) / 2}px`;
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(CLIP_SOURCES[dialog.returnValue]?.() ?? null);
    };
  });
}
