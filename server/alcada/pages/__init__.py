"""What all server-rendered pages share: layout, assets, languages and browser security."""
