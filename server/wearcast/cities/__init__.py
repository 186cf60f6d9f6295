"""Search in the bundled city list."""
