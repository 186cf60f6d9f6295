"""Image uploads, their storage and their signed URLs."""
