#!/bin/sh
# A build phase of the app. It lets a debug build reach Metro and a local server in cleartext, and
# stops a release build that lacks a setting.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

status=0
case "$SERVER_URL" in
  https://*) ;;
  *) echo "error: HOMEPORT_SERVER_URL must start with https://" && status=1 ;;
esac
if [ -z "$HOMEPORT_LOCATION_LICENSE" ]; then
  echo "error: HOMEPORT_LOCATION_LICENSE is not set" && status=1
fi
exit $status
