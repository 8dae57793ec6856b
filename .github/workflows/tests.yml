name: Tests

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: tests-${{ github.ref }}
  cancel-in-progress: true

jobs:
  tests:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    # .ci/run installs Debian's packages as root. Tests kill programs, whose children need an init to reap them.
    container:
      image: node:20-bookworm
      options: --init --shm-size=2g
    env:
      # The off-air recordings are not in the repository. The tests that need them are named, and left out.
      HAMDIGI_RECORDINGS: none
    steps:
      - uses: actions/checkout@v6
        with:
          persist-credentials: false
      - uses: mamba-org/setup-micromamba@v3
        with:
          micromamba-binary-path: /usr/local/bin/micromamba
          init-shell: none
      - name: Prepare the container
        run: |
          npm install --global npm@11
          git config --global --add safe.directory '*'
      - run: .ci/run
