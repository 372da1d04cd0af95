"""Uploads, downloads and storage of images."""
