"""Quotes and candles."""
