# A browser, and throwaway PostgreSQL and MinIO servers, for the tests. Sourced by .ci/run.

MINIO_PREFIX="${XDG_CACHE_HOME:-$HOME/.cache}/game-guide-reader/minio"

postgres_bin() { find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -n 1; }
as_postgres() { (cd / && runuser -u postgres -- "$(postgres_bin)/$1" "${@:2}"); }
free_port() { node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { process.stdout.write(String(s.address().port)); s.close(); })'; }

install_services() {
  local packages=(postgresql openssl chromium-headless-shell fonts-noto-cjk)
  if ! dpkg -s "${packages[@]}" >/dev/null 2>&1; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${packages[@]}"
  fi
  if [ "$(uname -m)" != x86_64 ]; then
    echo "MinIO is installed on x86-64 only, so the S3 tests are skipped."
  elif [ ! -x "$MINIO_PREFIX/bin/minio" ]; then
    micromamba create -q -y -p "$MINIO_PREFIX" -c conda-forge minio-server
  fi
}

start_services() {
  SERVICES_DIR=$(mktemp -d)
  chmod 755 "$SERVICES_DIR"
  trap stop_services EXIT

  local port
  port=$(free_port)
  install -d -o postgres "$SERVICES_DIR/postgres"
  # A collation whose order is not byte order, as most servers have.
  as_postgres initdb -D "$SERVICES_DIR/postgres" -A trust -E UTF8 --locale=C.UTF-8 \
    --locale-provider=icu --icu-locale=en --no-sync >/dev/null
  as_postgres pg_ctl -D "$SERVICES_DIR/postgres" -l "$SERVICES_DIR/postgres/log" -w -s \
    -o "-h 127.0.0.1 -p $port -k '' -c fsync=off" start
  export TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"

  [ -x "$MINIO_PREFIX/bin/minio" ] || return 0
  port=$(free_port)
  export TEST_S3_URL="http://tester:tester-secret@127.0.0.1:$port"
  MINIO_ROOT_USER=tester MINIO_ROOT_PASSWORD=tester-secret MINIO_UPDATE=off MINIO_BROWSER=off \
    "$MINIO_PREFIX/bin/minio" server --quiet --address "127.0.0.1:$port" \
    --certs-dir "$SERVICES_DIR/certs" "$SERVICES_DIR/s3" &
  MINIO_PID=$!
}

stop_services() {
  [ -z "${MINIO_PID:-}" ] || kill "$MINIO_PID" || true
  as_postgres pg_ctl -D "$SERVICES_DIR/postgres" -m immediate -s stop || true
  wait
  rm -rf "$SERVICES_DIR"
}
