# Usage: run_mongo_tool COMMAND ARGUMENT...
# Runs mongodump or mongorestore against the whole replica set of MONGODB_URL.
run_mongo_tool() {
  # The oplog options refuse a URL that has a database name.
  local server_url
  server_url="$(sed -E 's#^([^/]+//[^/]+)/[^?]*#\1/#' <<<"${MONGODB_URL:?MONGODB_URL is required}")"
  # A configuration file keeps the password out of the process list.
  "$1" --config=<(printf 'uri: "%s"\n' "$server_url") "${@:2}"
}
