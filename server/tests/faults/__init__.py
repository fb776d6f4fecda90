"""Kills real server processes and workers, and cuts their connections."""
