"""The real interest rate."""
