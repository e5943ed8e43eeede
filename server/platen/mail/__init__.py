"""Outgoing mail: message templates and SMTP delivery."""
