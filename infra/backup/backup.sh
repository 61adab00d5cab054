#!/usr/bin/env bash
# Expires old files in BACKUP_DIRECTORY, then adds a dump that is encrypted with SECRET_KEY.
set -euo pipefail
umask 077

source "$(dirname "$0")/readSettings.sh" "${1:?Usage: backup.sh SETTINGS_FILE}"
cd "$BACKUP_DIRECTORY"

# Deleted data must be gone within 30 days, so this runs even if the dump then fails. A dump goes at
# the first run after 28 days, and a deletion log a day later, when no dump precedes it.
find . -maxdepth 1 -name 'wayfellow-*.dump.enc*' -mtime +27 -delete
find . -maxdepth 1 -name 'deletions-*.log' -mtime +28 -delete

# restore.sh replays the deletions from the time in this name.
dump_file="wayfellow-$(date -u +%Y%m%dT%H%M%SZ).dump.enc"
trap 'rm -f "$dump_file.partial"' EXIT
pg_dump --format=custom "$DATABASE_URL" |
  openssl enc -aes-256-cbc -pbkdf2 -pass env:SECRET_KEY -out "$dump_file.partial"
mv "$dump_file.partial" "$dump_file"
echo "$PWD/$dump_file"
