"""Projects and the merging of their edits."""
