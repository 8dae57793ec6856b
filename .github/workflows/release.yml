name: Release

# A tag publishes the three builds. Started by hand on a branch, it leaves them as the run's artifacts.
on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  version:
    runs-on: ubuntu-24.04
    outputs:
      name: ${{ steps.read.outputs.name }}
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - id: read
        name: Check the tag against the app's version
        run: |
          version=$(jq -r .version app/package.json)
          if [ "$GITHUB_REF_TYPE" = tag ] && [ "$GITHUB_REF_NAME" != "v$version" ]; then
            echo "::error::The tag is $GITHUB_REF_NAME, but app/package.json says $version."
            exit 1
          fi
          echo "name=hamdigi-$version" >> "$GITHUB_OUTPUT"

  android:
    needs: version
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - uses: actions/setup-node@v6
        with:
          node-version: 24
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - name: Build and sign the APK
        env:
          NAME: ${{ needs.version.outputs.name }}-android
          KEYSTORE_BASE64: ${{ secrets.HAMDIGI_KEYSTORE_BASE64 }}
          KEYSTORE_PASSWORD: ${{ secrets.HAMDIGI_KEYSTORE_PASSWORD }}
          KEY_ALIAS: ${{ secrets.HAMDIGI_KEY_ALIAS }}
          KEY_PASSWORD: ${{ secrets.HAMDIGI_KEY_PASSWORD }}
        run: |
          keystore="$RUNNER_TEMP/hamdigi.jks"
          if [ -n "$KEYSTORE_BASE64" ]; then
            base64 --decode --ignore-garbage <<< "$KEYSTORE_BASE64" > "$keystore"
          else
            # Android installs nothing that is unsigned.
            echo "::warning::Signed with a throwaway key, so no later build can update this one. See docs/phone-builds.md."
            NAME="$NAME-throwaway-key"
            KEYSTORE_PASSWORD=$(openssl rand -hex 16) KEY_ALIAS='' KEY_PASSWORD=''
            keytool -genkeypair -keystore "$keystore" -storepass "$KEYSTORE_PASSWORD" -alias hamdigi \
              -keyalg RSA -keysize 4096 -validity 10000 -dname CN=Hamdigi
          fi
          export ORG_GRADLE_PROJECT_HAMDIGI_KEYSTORE="$keystore"
          export ORG_GRADLE_PROJECT_HAMDIGI_KEYSTORE_PASSWORD="$KEYSTORE_PASSWORD"
          export ORG_GRADLE_PROJECT_HAMDIGI_KEY_ALIAS="${KEY_ALIAS:-hamdigi}"
          export ORG_GRADLE_PROJECT_HAMDIGI_KEY_PASSWORD="${KEY_PASSWORD:-$KEYSTORE_PASSWORD}"
          # Phones are ARM. The two x86 kinds would double the time and the download.
          app/android/gradlew --project-dir app/android --no-daemon :app:assembleRelease \
            -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
          mkdir -p dist
          cp app/android/app/build/outputs/apk/release/app-release.apk "dist/$NAME.apk"
      - uses: actions/upload-artifact@v7
        with:
          name: android
          path: dist/*.apk
          if-no-files-found: error
      - name: Check the signature and the alignment for 16 KB pages
        run: |
          tools=$(find "$ANDROID_HOME/build-tools" -mindepth 1 -maxdepth 1 | sort --version-sort | tail -1)
          "$tools/apksigner" verify dist/*.apk
          "$tools/zipalign" -c -P 16 4 dist/*.apk
          unzip -q dist/*.apk 'lib/arm64-v8a/*' -d "$RUNNER_TEMP"
          for library in "$RUNNER_TEMP"/lib/arm64-v8a/*.so; do
            if readelf --wide --segments "$library" | grep -E 'LOAD.* 0x[12]000$'; then
              echo "::error::${library##*/} will not load on a phone with 16 KB pages."
              exit 1
            fi
          done

  ios:
    needs: version
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - uses: actions/setup-node@v6
        with:
          node-version: 24
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          working-directory: app
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: app/ios
      - name: Build the unsigned app
        env:
          NAME: ${{ needs.version.outputs.name }}-ios-unsigned
        run: |
          xcodebuild archive -quiet -workspace app/ios/Hamdigi.xcworkspace -scheme Hamdigi -configuration Release \
            -destination generic/platform=iOS -archivePath "$RUNNER_TEMP/Hamdigi.xcarchive" CODE_SIGNING_ALLOWED=NO
          mkdir -p dist
          cd "$RUNNER_TEMP/Hamdigi.xcarchive/Products"
          mv Applications Payload
          zip -qry "$GITHUB_WORKSPACE/dist/$NAME.ipa" Payload
      - uses: actions/upload-artifact@v7
        with:
          name: ios
          path: dist/*.ipa
          if-no-files-found: error

  windows:
    needs: version
    runs-on: ubuntu-24.04
    timeout-minutes: 30
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - uses: actions/setup-node@v6
        with:
          node-version: 24
      - uses: mamba-org/setup-micromamba@v3
        with:
          init-shell: none
      - run: sudo apt-get update -qq && sudo apt-get install -qq --no-install-recommends g++-mingw-w64-x86-64-posix
      - run: npm ci
      - run: npm run package:windows
      - uses: actions/upload-artifact@v7
        with:
          name: windows
          path: dist/*-windows-x64.zip
          if-no-files-found: error

  publish:
    needs: [android, ios, windows]
    # One build that fails does not hold back the others. Running it again adds its file to the release.
    if: ${{ !cancelled() && github.ref_type == 'tag' && contains(needs.*.result, 'success') }}
    runs-on: ubuntu-24.04
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v8
        with:
          path: dist
          merge-multiple: true
      - name: Attach the builds to the release
        env:
          GH_TOKEN: ${{ github.token }}
          GH_REPO: ${{ github.repository }}
        run: |
          gh release view "$GITHUB_REF_NAME" > /dev/null || gh release create "$GITHUB_REF_NAME" --verify-tag --generate-notes
          gh release upload "$GITHUB_REF_NAME" dist/* --clobber
