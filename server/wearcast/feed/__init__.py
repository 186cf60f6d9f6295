"""Public posts, reactions to them and their moderation."""
