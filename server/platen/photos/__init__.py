"""Photos attached to tasks."""
