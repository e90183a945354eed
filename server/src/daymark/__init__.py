"""Daymark trip service."""
