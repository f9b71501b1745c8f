#!/usr/bin/env bash
# Usage: MONGODB_URL=... [FILES_DIR=...] backup.sh BACKUP_DIRECTORY
# Copies the database and the uploads into a new directory while the server runs. See docs/backup.md.
set -euo pipefail
umask 077

backup_directory="${1:?Usage: backup.sh BACKUP_DIRECTORY}"
source "$(dirname "$0")/runMongoTool.sh"
mkdir "$backup_directory"

copy_files() {
  [ -n "${FILES_DIR:-}" ] || return 0
  # Status 24 means that the server deleted a file during the copy.
  rsync --archive --exclude='*.partial' "$FILES_DIR/" "$backup_directory/files/" || [ $? = 24 ]
}

# The first copy keeps the files that are deleted during the dump, and the second adds those that arrive.
copy_files
run_mongo_tool mongodump --oplog --gzip --archive="$backup_directory/database.partial"
copy_files
mv "$backup_directory/database.partial" "$backup_directory/database.archive.gz"
