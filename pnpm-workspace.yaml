onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
patchedDependencies:
  expo-speech: patches/expo-speech.patch
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - exifreader
