module.exports = { extends: '../../app/babel.config.js' };
