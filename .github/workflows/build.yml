name: Build

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: build-${{ github.ref }}
  cancel-in-progress: true

jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: npx llama-rn-download-artifacts
      - name: Build the unsigned release APK
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
      - name: Check the APK's contents
        working-directory: android/app/build/outputs/apk/release
        run: |
          unzip -q app-release-unsigned.apk -d contents
          test -s contents/assets/index.android.bundle
          test -s contents/assets/pose_landmarker_full.task
          test -s contents/lib/arm64-v8a/librnllama.so
          for library in contents/lib/arm64-v8a/*.so; do
            for alignment in $(readelf --program-headers --wide "$library" | awk '$1 == "LOAD" { print $NF }'); do
              if ((alignment < 16384)); then
                echo "$library is not 16 KB aligned." >&2
                exit 1
              fi
            done
          done
      - uses: actions/upload-artifact@v4
        with:
          name: android-release-unsigned
          path: android/app/build/outputs/apk/release/app-release-unsigned.apk

  ios:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: npx llama-rn-download-artifacts
      - run: bundle exec pod install
        working-directory: ios
      - name: Build the unsigned release app
        working-directory: ios
        run: >-
          xcodebuild build -quiet -workspace Inningbook.xcworkspace -scheme Inningbook
          -configuration Release -destination generic/platform=iOS
          -derivedDataPath DerivedData CODE_SIGNING_ALLOWED=NO
      - name: Check the app's contents
        run: |
          app=ios/DerivedData/Build/Products/Release-iphoneos/Inningbook.app
          test -s "$app/main.jsbundle"
          test -s "$app/pose_landmarker_full.task"
          test "$(plutil -extract CFBundleShortVersionString raw -o - "$app/Info.plist")" = \
            "$(node -p 'require("./package.json").version')"
