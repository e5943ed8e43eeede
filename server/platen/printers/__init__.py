"""Printers and their derived status."""
