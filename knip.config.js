module.exports = {
  entry: [
    'dev/main.tsx',
    'dev/vite.config.mts',
    'dev/pose/{benchmarkPage,poseWorker}.ts',
    '{e2e,benchmarks}/**/{playwright.config,*.spec,*.screenshots,*.benchmark}.ts',
    'modules/video-pose/scripts/downloadModel.mjs',
  ],
  // Autolinking loads these into the phone builds without an import by name.
  ignoreDependencies: ['video-pose'],
};
