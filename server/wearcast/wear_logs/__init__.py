"""Records of what was worn on a day."""
