"""In-app alerts and their emails."""
