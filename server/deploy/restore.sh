#!/usr/bin/env bash
# Usage: MONGODB_URL=... [FILES_DIR=...] restore.sh BACKUP_DIRECTORY
# Loads a backup into an empty replica set. No server may be running. See docs/backup.md.
set -euo pipefail

backup_directory="${1:?Usage: restore.sh BACKUP_DIRECTORY}"
source "$(dirname "$0")/runMongoTool.sh"

if [ -d "$backup_directory/files" ]; then
  rsync --archive "$backup_directory/files/" "${FILES_DIR:?FILES_DIR is required}/"
fi
run_mongo_tool mongorestore --oplogReplay --stopOnError --gzip --archive="$backup_directory/database.archive.gz"
