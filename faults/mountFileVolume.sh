#!/usr/bin/env bash
# Usage: mountFileVolume.sh COMMAND...
# Runs COMMAND with FILE_VOLUME set to a 64 MB tmpfs that exists only in a new mount namespace.
set -euo pipefail

FILE_VOLUME="$(mktemp -d -t tuition-volume-XXXXXX)"
export FILE_VOLUME
trap 'rmdir "$FILE_VOLUME"' EXIT

unshare --mount bash -euc '
  mount -t tmpfs -o size=64m tmpfs "$FILE_VOLUME"
  exec "$@"
' mountFileVolume "$@"
