#!/usr/bin/env bash
# The static checks of all Python code. Run it as `npm run check:server`.
set -euo pipefail
cd "$(dirname "$0")/.."

ruff check
ruff format --check
python -m mypy --config-file backend/pyproject.toml \
  --package liftelier --package dev.server --package dev.deployment --package tools.textures --package benchmarks.server
lint-imports --no-logo backend/pyproject.toml
python -m dev.server.write_openapi --check
python -m dev.server.check_migrations
