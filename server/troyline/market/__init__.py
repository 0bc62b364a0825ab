"""Instruments and their trading calendars."""
