#!/usr/bin/env bash
# Usage: isolateNetwork.sh COMMAND...
# Runs COMMAND in a new network namespace whose only address is 127.0.0.1. Needs Linux and iproute2.
#
# Janus refuses ICE on `lo`, and binds another interface when told to use 127.0.0.1. So the namespace gets
# a veth interface with that address, and no packet can leave the machine.
set -euo pipefail

unshare_options=(--net)
[ "$(id -u)" = 0 ] || unshare_options+=(--map-root-user)
# A database outside the namespace cannot be reached from inside it.
unset TEST_MONGODB_URL

exec unshare "${unshare_options[@]}" bash -euc '
  ip link set lo up
  ip link add media0 type veth peer name media1
  ip link set media0 addrgenmode none
  ip link set media1 addrgenmode none
  ip address add 127.0.0.1/32 dev media0
  ip link set media0 up
  ip link set media1 up
  # The kernel takes up to a second to report the link as running.
  sleep 1.2
  exec "$@"
' isolateNetwork "$@"
