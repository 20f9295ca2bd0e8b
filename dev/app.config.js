const { name, slug, scheme } = require('../app.json').expo;

module.exports = { name, slug, scheme };
