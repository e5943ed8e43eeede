"""Tasks, their state machine and their timeline."""
