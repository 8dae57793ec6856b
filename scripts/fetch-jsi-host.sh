#!/bin/sh
# Fetches what test/peers/turboModule.test.js needs beyond Debian's cmake and libjavascriptcoregtk-4.1-dev:
# folly's headers from conda-forge, and React Native's JavaScriptCore runtime from npm. That package stays out of
# package.json because the app would autolink it.
set -eu
folder="${XDG_CACHE_HOME:-$HOME/.cache}/hamdigi-jsi-host"
[ -f "$folder/complete" ] && exit 0

rm -rf "$folder"
mkdir -p "$folder/jsc"
micromamba create --quiet --yes --prefix "$folder/folly" --override-channels --channel conda-forge folly=2026.01.19.00
cd "$folder"
tarball=$(npm pack --silent @react-native-community/javascriptcore@0.2.0)
tar -xzf "$tarball" -C jsc --strip-components 2 package/common/JSCRuntime.h package/common/JSCRuntime.cpp
rm "$tarball"
touch complete
