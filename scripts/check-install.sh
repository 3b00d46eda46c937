#!/usr/bin/env bash
# Installs the committed code in both of the README's ways, outside the checkout and as an ordinary user,
# and checks that each `hotel-ops` command serves the web app and scans a label.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT

git clone --quiet "$checkout" "$work/hotel-ops"
(cd "$checkout" && npm pack --silent --pack-destination "$work" >/dev/null)
mkdir "$work/home" "$work/node"
# Under root, Node and npm's settings may be where another user cannot read them.
cp -rL "$(command -v node)" "$work/node/"
cp -r "$(dirname "$(dirname "$(realpath "$(command -v npm)")")")" "$work/npm"
ln -s "$work/npm/bin/npm-cli.js" "$work/node/npm"
ln -s "$work/npm/bin/npx-cli.js" "$work/node/npx"
cp "$(npm config get userconfig)" "$work/home/.npmrc" 2>/dev/null || true

as_user=(env "HOME=$work/home" "TMPDIR=$work" "PATH=$work/node:$PATH" "npm_config_cache=$work/home/.npm" "npm_config_userconfig=$work/home/.npmrc")
if [ "$(id -u)" = 0 ]; then
	chown -R nobody "$work"
	as_user=(setpriv --reuid=nobody --regid=nogroup --clear-groups "${as_user[@]}")
fi

# Runs the README's install command that has this text in it, with the placeholder filled in.
check() {
	local command prefix="$work/home/$1"
	command=$(grep -m1 "npm install.*$2" "$checkout/README.md")
	echo "$command"
	(cd "$work" && "${as_user[@]}" "npm_config_prefix=$prefix" npm_config_loglevel=error bash -c "${command/REPOSITORY/file://$work/hotel-ops}")
	if find "$prefix" -type d | grep -E '/node_modules/(expo|react-native|vitest|jest|playwright-core|eslint)$'; then
		echo "The install brought development tooling" >&2
		exit 1
	fi
	node "$checkout/scripts/try-installed.js" "${as_user[@]}" "$prefix/bin/hotel-ops"
}

check from-tarball '\.tgz'
check from-git 'git+REPOSITORY'
