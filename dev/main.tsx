import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { createBrowserFileSystem } from './browserFileSystem';
import { createPreviewDependencies } from './createPreviewDependencies';
import { DevPanel } from './DevPanel';
import { PhoneFrame } from './PhoneFrame';

// react-native-web has only the old name of this function, and the sheet library calls the new one.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// Hides the inactive tabs from the keyboard, as a phone does. In a browser this is off by default.
enableScreens();

const fileSystem = await createBrowserFileSystem();
const dependencies = createPreviewDependencies(fileSystem);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <PhoneFrame>
      <App dependencies={dependencies} />
    </PhoneFrame>
    <DevPanel dependencies={dependencies} fileSystem={fileSystem} />
  </>,
);
