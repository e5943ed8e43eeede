"""Kiosks, which house printers."""
