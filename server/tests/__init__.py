"""Server tests, which run on a real PostgreSQL database."""
