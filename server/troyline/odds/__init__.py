"""Prediction-market odds."""
