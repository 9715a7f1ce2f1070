"""The WebSocket process that announces team changes."""
