"""Outfits planned for a day."""
