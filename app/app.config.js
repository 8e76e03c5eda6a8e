const { createConfig } = require('./base.config');

module.exports = createConfig('./assets');
