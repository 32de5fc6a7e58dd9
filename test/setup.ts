import { configure } from '@testing-library/react-native';
import { removeTemporaryDirectories } from './temporaryFileSystem';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: require('./bottomSheetMock').BottomSheetMock,
  BottomSheetBackdrop: ({ children }) => children,
  BottomSheetScrollView: require('react-native').ScrollView,
  BottomSheetTextInput: require('react-native').TextInput,
}));
jest.mock('react-native-video', () => require('./videoMock'));

// Only a failing wait takes this long, so the limit is set for a slow, busy machine.
configure({ asyncUtilTimeout: 10_000 });

afterAll(removeTemporaryDirectories);
