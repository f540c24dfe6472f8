#!/usr/bin/env bash
# An Xcode build phase. A debug build loads its JavaScript from Metro instead.
set -e
source "$SRCROOT/scripts/load-environment.sh"

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
