"""Faults reported against printers."""
