"""Frozen records of a project, and the quote requests that carry them."""
