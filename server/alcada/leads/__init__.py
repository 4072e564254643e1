"""Leads and their stages."""
