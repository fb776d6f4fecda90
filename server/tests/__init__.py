"""Tests that run the server as separate processes."""
