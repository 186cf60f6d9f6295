"""The development server: the real application with stand-ins for external services."""
