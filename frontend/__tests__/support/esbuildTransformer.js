const { transformSync } = require('esbuild');

/** A Jest transformer that only converts ES modules and JSX to CommonJS. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { sourcefile, format: 'cjs', loader: 'jsx', jsx: 'automatic', sourcemap: true }),
};
