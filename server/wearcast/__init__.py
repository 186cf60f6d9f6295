"""The Wearcast API server."""
