"""Market data API and refresh worker."""
