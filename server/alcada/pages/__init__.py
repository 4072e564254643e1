"""Layout, assets, localization and browser security for all server-rendered pages."""
