"""Platen API server."""
