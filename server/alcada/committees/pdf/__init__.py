"""Typesets the minutes and their extracts with ReportLab."""
