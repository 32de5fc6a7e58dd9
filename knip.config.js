module.exports = {
  entry: [
    'dev/main.tsx',
    'dev/pose/{benchmarkPage,poseWorker}.ts',
    '{e2e,benchmarks}/**/{playwright.config,*.spec,*.screenshots,*.benchmark}.ts',
    'modules/video-pose/scripts/downloadModel.mjs',
  ],
  ignoreDependencies: [
    // Autolinked into the phone builds, and imported by relative path.
    'video-pose',
    // Imported by the code that Babel generates.
    '@babel/runtime',
    // The target of the preview's alias for react-native.
    'react-native-web',
  ],
  // Codegen requires a module's spec to be exported under this name.
  ignoreIssues: { 'modules/video-pose/src/NativeVideoPose.ts': ['types'] },
};
