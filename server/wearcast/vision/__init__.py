"""Tag suggestions and cutouts for item photos."""
