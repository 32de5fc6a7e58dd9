import { GEMMA_NOTICE } from '../../coach/downloadText';

type LicensedWork = { name: string; copyrightHolder: string };

export type LicenseGroup = {
  title: string;
  licenseName: string;
  works: LicensedWork[];
  notice: string;
};

/** Every runtime dependency in package.json, and the native code that those bundle. */
export const MIT_LIBRARIES: LicensedWork[] = [
  { name: '@gorhom/bottom-sheet', copyrightHolder: 'Mo Gorhom' },
  { name: '@op-engineering/op-sqlite', copyrightHolder: 'Oscar Franco' },
  { name: '@react-native-async-storage/async-storage', copyrightHolder: 'Facebook, Inc.' },
  { name: '@react-native-camera-roll/camera-roll', copyrightHolder: 'Facebook, Inc.' },
  { name: '@react-native-documents/picker', copyrightHolder: 'Vojtech Novak' },
  { name: '@react-navigation/bottom-tabs', copyrightHolder: 'React Navigation Contributors' },
  { name: '@react-navigation/native', copyrightHolder: 'React Navigation Contributors' },
  { name: '@react-navigation/native-stack', copyrightHolder: 'React Navigation Contributors' },
  { name: 'Hermes', copyrightHolder: 'Meta Platforms, Inc. and affiliates' },
  { name: 'llama.cpp', copyrightHolder: 'The ggml authors' },
  { name: 'llama.rn', copyrightHolder: 'Jhen-Jie Hong' },
  { name: 'react', copyrightHolder: 'Meta Platforms, Inc. and affiliates' },
  { name: 'react-native', copyrightHolder: 'Meta Platforms, Inc. and affiliates' },
  { name: 'react-native-fs', copyrightHolder: 'Johannes Lumpe' },
  { name: 'react-native-gesture-handler', copyrightHolder: 'Software Mansion' },
  { name: 'react-native-image-picker', copyrightHolder: 'Facebook, Inc.' },
  { name: 'react-native-permissions', copyrightHolder: 'Mathieu Acthernoene' },
  { name: 'react-native-reanimated', copyrightHolder: 'Software Mansion' },
  { name: 'react-native-safe-area-context', copyrightHolder: 'Th3rd Wave' },
  { name: 'react-native-screens', copyrightHolder: 'Software Mansion' },
  {
    name: 'react-native-share',
    copyrightHolder: 'Esteban Fuentealba, Mateus Andrade, Mike Hardy, João Marins',
  },
  { name: 'react-native-svg', copyrightHolder: 'Horcrux' },
  { name: 'react-native-toast-message', copyrightHolder: 'Calin Tamas' },
  { name: 'react-native-video', copyrightHolder: 'Project contributors' },
  { name: 'react-native-worklets', copyrightHolder: 'Software Mansion' },
  { name: 'zustand', copyrightHolder: 'Paul Henschel' },
];

const MIT_TEXT = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
].join('\n\n');

export const LICENSE_GROUPS: LicenseGroup[] = [
  {
    title: 'Coach',
    licenseName: 'Gemma Terms of Use',
    works: [{ name: 'Gemma 2', copyrightHolder: 'Google' }],
    notice: `${GEMMA_NOTICE} The Prohibited Use Policy at ai.google.dev/gemma/prohibited_use_policy applies to your use of the coach.`,
  },
  {
    title: 'Form analysis',
    licenseName: 'Apache License 2.0',
    works: [
      { name: 'MediaPipe Tasks Vision', copyrightHolder: 'The MediaPipe Authors' },
      { name: 'MediaPipe Pose Landmarker model', copyrightHolder: 'Google' },
    ],
    notice:
      'Licensed under the Apache License, Version 2.0, found at apache.org/licenses/LICENSE-2.0.',
  },
  {
    title: 'Fonts',
    licenseName: 'SIL Open Font License 1.1',
    works: [
      { name: 'Caveat', copyrightHolder: 'The Caveat Project Authors' },
      { name: 'Rubik', copyrightHolder: 'The Rubik Project Authors' },
    ],
    notice:
      'This Font Software is licensed under the SIL Open Font License, Version 1.1, found at openfontlicense.org.',
  },
  {
    title: 'Libraries',
    licenseName: 'MIT License',
    works: MIT_LIBRARIES,
    notice: MIT_TEXT,
  },
];
