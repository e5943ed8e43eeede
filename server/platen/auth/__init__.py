"""Accounts, the hosted sign-in flow, sessions and tokens."""
