# Sourced with a settings file; exports the settings that a backup or a restore needs.
# Node parses the file, as it does for the server. Bash would reject or expand some valid values.
for name in BACKUP_DIRECTORY DATABASE_URL SECRET_KEY; do
  value=$(node -p "util.parseEnv(fs.readFileSync(0, 'utf8')).$name ?? ''" <"$1")
  if [[ -z $value ]]; then
    echo "$name is not set in $1" >&2
    exit 1
  fi
  export "$name=$value"
done
