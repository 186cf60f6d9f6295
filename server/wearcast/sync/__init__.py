"""Revisions, tombstones and merging for the records that the app replicates."""
