#!/usr/bin/env bash
# An Xcode build phase. Writes the build settings and the optional Firebase file into the built app.
set -e
source "$SRCROOT/scripts/load-environment.sh"

copy_setting() {
  local setting_name=$1 plist_key=$2 value
  value=$("$NODE_BINARY" "$PROJECT_ROOT/scripts/printBuildSetting.cjs" "$setting_name")
  plutil -replace "$plist_key" -string "$value" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

copy_setting version CFBundleShortVersionString
copy_setting buildNumber CFBundleVersion
copy_setting googleMapsApiKey GMSApiKey

firebase_plist="$SRCROOT/GoogleService-Info.plist"
bundled_firebase_plist="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"
if [[ -f "$firebase_plist" ]]; then
  cp "$firebase_plist" "$bundled_firebase_plist"
else
  rm -f "$bundled_firebase_plist"
fi
