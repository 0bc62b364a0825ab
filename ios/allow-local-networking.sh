#!/bin/sh
# An Xcode build phase. It lets Debug builds reach Metro and the development API over HTTP.
# Release builds keep Info.plist as committed, which allows no cleartext.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development servers.' "$info_plist"
fi
