"""Reports and readings that kiosks send, and their keys."""
