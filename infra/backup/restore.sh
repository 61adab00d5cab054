#!/usr/bin/env bash
# Restores a dump into the empty database at DATABASE_URL, then replays the later deletions.
set -euo pipefail

if [[ $# -ne 2 || ! $2 =~ wayfellow-([0-9]{8}T[0-9]{6}Z)\.dump\.enc$ ]]; then
  echo 'Usage: restore.sh SETTINGS_FILE DIRECTORY/wayfellow-TIME.dump.enc' >&2
  exit 2
fi
settings_file=$1
dump_file=$2
backup_time=${BASH_REMATCH[1]}

source "$(dirname "$0")/readSettings.sh" "$settings_file"

decrypt_dump() {
  openssl enc -d -aes-256-cbc -pbkdf2 -pass env:SECRET_KEY -in "$dump_file"
}

# Every dump starts with this signature.
if ! cmp --silent <(printf PGDMP) <(decrypt_dump 2>/dev/null | head -c 5); then
  echo "$dump_file is unreadable, or was not encrypted with the SECRET_KEY in $settings_file" >&2
  exit 1
fi

decrypt_dump | pg_restore --no-owner --single-transaction --dbname "$DATABASE_URL"
node --env-file="$settings_file" "$(dirname "$0")/../../server/dist/main.js" replay-deletions "$backup_time"
