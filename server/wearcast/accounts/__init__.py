"""Users, sessions, sign-in, the profile, export and deletion."""
