"""The garments in a closet."""
