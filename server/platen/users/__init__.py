"""Members of an organization and their profiles."""
