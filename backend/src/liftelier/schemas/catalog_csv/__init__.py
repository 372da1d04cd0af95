"""The CSV format of `flask catalog import` and `export`."""
