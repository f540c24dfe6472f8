# Sets NODE_BINARY and PROJECT_ROOT for the build phases.
source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi
export PROJECT_ROOT="$(dirname "$SRCROOT")"
