const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// Each file written to these would otherwise make the preview refresh.
config.resolver.blockList.push(/\/server\/\.(venv|dev-data)\//, /\/screenshots\/(en|pt-BR)\//);

module.exports = config;
