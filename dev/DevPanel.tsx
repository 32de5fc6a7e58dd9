import { clear as clearFiles } from 'idb-keyval';
import { useState, type ReactElement } from 'react';
import type { AppDependencies } from '../src/dependencies';
import { deleteBrowserDatabase } from './browserDatabase';
import type { BrowserFileSystem } from './browserFileSystem';
import { CoachPanel } from './coach/CoachPanel';
import { FAULT_LABELS, useFaults, type Fault } from './faults';

type Props = { dependencies: AppDependencies; fileSystem: BrowserFileSystem };

async function resetPreview(): Promise<void> {
  localStorage.clear();
  await clearFiles();
  await deleteBrowserDatabase();
}

export function DevPanel({ dependencies, fileSystem }: Props): ReactElement {
  const faults = useFaults();
  const [isExpanded, setIsExpanded] = useState(false);
  const [status, setStatus] = useState('');

  async function loadSample(scale?: number): Promise<void> {
    const { loadSampleData } = await import('./sample/loadSampleData');
    await loadSampleData(dependencies, fileSystem, scale);
  }

  async function runAndReload(task: () => Promise<void>): Promise<void> {
    setStatus('Working…');
    try {
      await task();
      location.reload();
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <>
      <button
        id="panel-toggle"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        Preview panel
      </button>
      <aside id="panel" aria-label="Preview controls">
        <h1>Inningbook preview</h1>
        <p>
          The real app, with browser stand-ins for the phone’s storage, pickers and share sheet.
        </p>
        <h2>Data</h2>
        <p>Each button replaces what the preview holds.</p>
        <button onClick={() => runAndReload(loadSample)}>Load sample career</button>
        <button onClick={() => runAndReload(() => loadSample(1))}>Load 300 games</button>
        <button onClick={() => runAndReload(() => loadSample(10))}>Load 3,000 games</button>
        <button onClick={() => runAndReload(resetPreview)}>Reset to a fresh install</button>
        <p role="status">{status}</p>
        <h2>Faults</h2>
        {(Object.keys(FAULT_LABELS) as Fault[]).map(fault => (
          <label key={fault}>
            <input
              type="checkbox"
              checked={faults[fault]}
              onChange={event => useFaults.setState({ [fault]: event.target.checked })}
            />
            {FAULT_LABELS[fault]}
          </label>
        ))}
        <CoachPanel />
      </aside>
    </>
  );
}
