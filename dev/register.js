// `node -r ./dev/register.js script.js` runs the app's ES modules in Node.
const path = require('node:path');

require('@babel/register')({
  cwd: path.dirname(__dirname),
  configFile: false,
  babelrc: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' }, modules: 'commonjs' }]],
});
