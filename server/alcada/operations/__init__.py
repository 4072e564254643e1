"""Operator commands: serving, account provisioning, backup and restore."""
