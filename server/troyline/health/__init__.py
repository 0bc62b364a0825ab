"""Database state and data set ages."""
