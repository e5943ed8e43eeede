"""Development tooling: sample data and stand-ins. Production never imports it."""
