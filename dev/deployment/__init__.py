"""Runs the production server on loopback, for the deployment test and the benchmarks."""
