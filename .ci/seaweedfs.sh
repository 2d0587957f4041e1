# shellcheck shell=bash
# Sourced by .ci/run, from the repository root and after `npm ci`.

# Runs a command with S3_* naming an empty bucket of a temporary SeaweedFS, which listens on free loopback ports only.
# It uses `weed` from PATH, or else installs it from conda-forge. Without micromamba, the command is skipped.
run_with_seaweedfs() (
  set -euo pipefail
  directory=$(mktemp -d)
  server_pid=
  # Its data is discarded, so the slow graceful shutdown is of no use.
  trap '[ -z "$server_pid" ] || { kill -KILL "$server_pid" && wait "$server_pid"; } 2>/dev/null || true; rm -rf "$directory"' EXIT

  if ! weed_path=$(command -v weed); then
    if ! command -v micromamba >/dev/null; then
      echo "Skipped, since neither weed nor micromamba is on PATH: $*" >&2
      exit 0
    fi
    micromamba create --quiet --yes --prefix "$directory/environment" --override-channels --channel conda-forge seaweedfs
    weed_path=$directory/environment/bin/weed
  fi

  read -r -a ports < <(node --input-type=module --eval "
    import getPort from 'get-port';
    const ports = [];
    while (ports.length < 8) ports.push(await getPort({host: '127.0.0.1'}));
    console.log(ports.join(' '));")
  export S3_ENDPOINT=http://127.0.0.1:${ports[6]} S3_REGION=us-east-1 S3_BUCKET=images S3_ACCESS_KEY_ID=mintgauge
  S3_SECRET_ACCESS_KEY=$(node --print 'crypto.randomUUID()')
  export S3_SECRET_ACCESS_KEY

  AWS_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY "$weed_path" server \
    -dir="$directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.port="${ports[0]}" -master.port.grpc="${ports[1]}" -master.peers=none -master.volumeSizeLimitMB=256 \
    -volume.port="${ports[2]}" -volume.port.grpc="${ports[3]}" -volume.max=16 -volume.minFreeSpace=100MiB \
    -filer -filer.port="${ports[4]}" -filer.port.grpc="${ports[5]}" -filer.localSocket="$directory/filer.sock" \
    -s3 -s3.port="${ports[6]}" -s3.port.grpc="${ports[7]}" -s3.port.iceberg=0 -s3.localSocket="$directory/s3.sock" \
    >"$directory/server.log" 2>&1 &
  server_pid=$!

  local deadline=$((SECONDS + 120))
  until curl --silent --fail --noproxy '*' --max-time 10 --request PUT --aws-sigv4 "aws:amz:$S3_REGION:s3" \
    --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' --user "$S3_ACCESS_KEY_ID:$S3_SECRET_ACCESS_KEY" \
    "$S3_ENDPOINT/$S3_BUCKET"; do
    if [ "$SECONDS" -ge "$deadline" ] || ! kill -0 "$server_pid" 2>/dev/null; then
      echo "SeaweedFS did not start at $S3_ENDPOINT:" >&2
      tail -n 30 "$directory/server.log" >&2
      exit 1
    fi
    sleep 1
  done

  "$@"
)
